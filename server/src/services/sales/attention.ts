import { refundDue } from "@tillhouse/core/bills/refunds";
import { billTitle } from "@tillhouse/core/bills/titles";
import type { Bill } from "@tillhouse/core/bills/types";
import { formatMoney } from "@tillhouse/core/money/format";
import { clash, forbidden } from "@tillhouse/core/refusal";
import type { BillChange } from "@tillhouse/core/reports/ledger";
import type { Attention, AttentionKind } from "@tillhouse/core/sync/attention";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import { ATTENTION, TABLES, venueOf } from "../kinds";
import { openTabsAt } from "./findBills";

type Choice = NonNullable<Attention["decision"]>["choice"];
type Filing = Pick<Attention, "kind" | "message"> &
  Partial<Pick<Attention, "id" | "code" | "billId" | "otherBillId" | "command" | "unreadable">>;

/** Puts something on the list. One whose id is already there, even decided, is left as it is. */
export async function fileAttention(tx: VenueTx, filing: Filing): Promise<Attention> {
  const existing = filing.id ? await tx.get(ATTENTION, filing.id) : undefined;
  const blank = { code: null, billId: null, otherBillId: null, command: null, decision: null };
  return existing ?? tx.put(ATTENTION, { ...blank, ...filing, ...tx.stamp(filing.id) });
}

/** Takes it off the list, with a line in the audit log. */
export async function closeAttention(
  tx: VenueTx,
  item: Attention,
  choice: Choice,
  note = "",
  approvedBy: string | null = null,
): Promise<Attention> {
  if (item.decision) return item;
  await tx.audit({
    action: `attention.${choice}`,
    summary: item.message,
    subjectId: item.billId ?? item.id,
    reason: note,
    approvedBy,
  });
  return tx.put(ATTENTION, {
    ...item,
    decision: { choice, note, staffId: tx.actor.staffId, at: tx.now },
  });
}

/** Staff may say that they have put something right. Letting money or a flag go takes a manager. */
const staffMayDecide = ({ kind }: Attention, choice: Choice): boolean =>
  kind === "table_shared" || (kind === "refused" && choice !== "dismissed");

export async function decideAttention(
  tx: VenueTx,
  id: string,
  { choice, note }: { choice: Choice; note?: string },
  managerId: string | null,
): Promise<Attention> {
  const item = await tx.need(ATTENTION, id);
  if (item.decision) return item;
  if (item.kind === "card_unknown")
    throw clash("card_unknown", "Record what the card terminal shows first.");
  if (!managerId && !staffMayDecide(item, choice))
    throw forbidden("That needs a manager.", "needs_manager");
  return closeAttention(tx, item, choice, note, managerId);
}

const waitingOn = async (tx: VenueTx, billId: string, kind: AttentionKind): Promise<Attention[]> =>
  (await tx.byKey(ATTENTION, `bill:${billId}`)).filter((item) => item.kind === kind);

async function watchBalance(tx: VenueTx, { before, after }: BillChange): Promise<void> {
  const due = refundDue(after);
  if (due === 0 && before && refundDue(before) > 0) {
    const refunded = after.refunds.length > before.refunds.length;
    for (const item of await waitingOn(tx, after.id, "overpaid")) {
      await closeAttention(
        tx,
        item,
        after.mergedInto ? "merged" : refunded ? "refunded" : "dismissed",
        "The bill is no longer overpaid.",
      );
    }
  }
  const paidMore = after.payments.slice(before?.payments.length).some(({ deposit }) => !deposit);
  if (due === 0 || !paidMore) return;
  const amount = formatMoney(due, (await venueOf(tx)).currency);
  const message = `${billTitle(after)} was paid more than it came to. A refund of ${amount} is due.`;
  const [filed] = await waitingOn(tx, after.id, "overpaid");
  if (filed) await tx.put(ATTENTION, { ...filed, message });
  else await fileAttention(tx, { kind: "overpaid", billId: after.id, message });
}

const seatOf = (bill: Bill | undefined): string | null =>
  bill?.status === "open" && bill.kind === "tab" ? bill.tableId : null;

async function watchTable(tx: VenueTx, { before, after }: BillChange): Promise<void> {
  const tableId = seatOf(after);
  if (tableId === seatOf(before)) return;
  for (const item of seatOf(before) ? await waitingOn(tx, after.id, "table_shared") : []) {
    await closeAttention(
      tx,
      item,
      after.mergedInto ? "merged" : "dismissed",
      "The tabs no longer share a table.",
    );
  }
  const other = tableId && (await openTabsAt(tx, tableId)).find(({ id }) => id !== after.id);
  if (!other) return;
  const label = (await tx.get(TABLES, tableId))?.label ?? "";
  const message = `Two tabs are open on table ${label}: ${billTitle(other)} and ${billTitle(after)}.`;
  await fileAttention(tx, {
    kind: "table_shared",
    billId: after.id,
    otherBillId: other.id,
    message,
  });
}

/** Files overpaid bills and shared tables, and clears them once they are put right. */
export async function watchBills(tx: VenueTx, changes: readonly BillChange[]): Promise<void> {
  for (const change of changes) {
    await watchBalance(tx, change);
    await watchTable(tx, change);
  }
}
