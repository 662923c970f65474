import type { ReactElement } from "react";
import { activeHolds } from "@tillhouse/core/bills/payments";
import { billTitle } from "@tillhouse/core/bills/titles";
import { present } from "@/components/common/layers";
import { Notice } from "@/components/common/Notice";
import { Sheet } from "@/components/common/Sheet";
import { useMoney } from "@/context/currency";
import { useBill } from "@/hooks/useBill";
import { useCardBlock } from "@/hooks/useHardware";
import { TerminalWait } from "../card/TerminalWait";
import { HeldCard } from "./HeldCard";
import { HoldForm } from "./HoldForm";

function HoldsSheet({
  billId,
  onClose,
}: {
  billId: string;
  onClose: () => void;
}): ReactElement | null {
  const money = useMoney();
  const bill = useBill(billId);
  const cardBlock = useCardBlock();
  if (!bill) return null;

  const held = activeHolds(bill);
  const asking = bill.holds.find(({ status }) => status === "pending");
  const latest = bill.holds.at(-1);
  return (
    <Sheet title="Card hold" subtitle={billTitle(bill)} onClose={onClose}>
      {cardBlock && <Notice tone="warning" message={cardBlock} />}
      {latest?.status === "failed" && (
        <Notice tone="bad" message={`The ${money(latest.amount)} hold was not approved.`} />
      )}
      {latest?.status === "lapsed" && (
        <Notice tone="warning" message={`The ${money(latest.amount)} hold has run out.`} />
      )}
      {asking && <TerminalWait request={asking} prompt="Waiting for the card" />}
      {held.map((hold) => (
        <HeldCard key={hold.id} bill={bill} hold={hold} onSettled={onClose} />
      ))}
      {!asking && held.length === 0 && bill.status === "open" && <HoldForm billId={bill.id} />}
    </Sheet>
  );
}

/** Takes a pre-authorisation on a tab, or shows the one it has. */
export async function showHolds(billId: string): Promise<void> {
  await present((done) => <HoldsSheet billId={billId} onClose={() => done(null)} />);
}
