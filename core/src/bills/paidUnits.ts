import { sumBy } from "../collections";
import { figuresOf } from "./totals";
import type { Bill } from "./types";

/** A unit is paid when its guest has settled or the balance reaches zero, and then stays paid. */
export function markPaidUnits(bill: Bill): Bill {
  const { balance, paid, parts } = figuresOf(bill);
  const settled = new Set(parts.flatMap((p) => (p.settled && p.mode === "items" ? p.part : [])));
  // A bill that is only comped can still have its discount taken off, so nothing is paid yet.
  const isCleared = balance <= 0 && (paid > 0 || bill.status === "closed");
  if (!isCleared && settled.size === 0) return bill;

  const lines = bill.lines.map((line) => {
    const paidQty = isCleared
      ? line.qty
      : sumBy(line.shares, (run) =>
          run.parts.length > 0 && run.parts.every((part) => settled.has(part)) ? run.qty : 0,
        );
    return paidQty > line.paidQty ? { ...line, paidQty, paidAfter: bill.payments.length } : line;
  });
  return lines.some((line, index) => line !== bill.lines[index]) ? { ...bill, lines } : bill;
}
