import { leftToPay } from "@tillhouse/core/bills/totals";
import { NO_TIP } from "@tillhouse/core/money/tendering";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { present } from "@/components/common/layers";
import { Sheet } from "@/components/common/Sheet";
import { useMoney } from "@/context/currency";

import { attempt } from "./attempt";
import { payerName } from "./paymentWords";
import { TenderPad } from "./TenderPad";
import { useArmed } from "./useArmed";
import { useBill } from "./useBill";

interface Payer {
  billId: string;
  part?: number;
}

interface CashSheetProps {
  payer: Payer;
  onMore?: () => void;
  onDone: (taken: boolean) => void;
}

function CashSheet({ payer, onMore, onDone }: CashSheetProps): ReactElement | null {
  const money = useMoney();
  const armed = useArmed();
  const [typed, setTyped] = useState(0);
  const bill = useBill(payer.billId);
  if (!bill) return null;
  const left = leftToPay(bill, payer.part);
  const openPayment = (): void => {
    onDone(false);
    onMore?.();
  };
  return (
    <Sheet
      title={`${money(left)} in cash`}
      subtitle={payerName(bill, payer.part)}
      aside={onMore && <ActionButton label="Tip or loyalty" weight="plain" onPress={openPayment} />}
      onClose={() => armed && onDone(false)}
    >
      <TenderPad
        method="cash"
        left={left}
        typed={typed}
        onType={setTyped}
        tip={NO_TIP}
        request={payer}
        onTaken={() => onDone(true)}
      />
    </Sheet>
  );
}

/** Takes a part's cash in place, without leaving the split. `onMore` leads to the payment screen. */
export const askCash = (payer: Payer, onMore?: () => void): Promise<boolean> =>
  attempt(
    `cash ${payer.billId} ${payer.part}`,
    async () =>
      (await present<boolean>((done) => (
        <CashSheet payer={payer} onMore={onMore} onDone={done} />
      ))) === true,
  );
