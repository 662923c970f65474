import { sumBy } from "../collections";
import { figuresOf } from "./totals";
import type { Bill } from "./types";

/** A unit is paid when its guest has settled or the balance reaches zero, and then stays paid. */
export function markPaidUnits(bill: Bill): Bill {
  const { balance, parts } = figuresOf(bill);
  const settled = new Set(parts.flatMap((p) => (p.settled && p.mode === "items" ? p.part : [])));
  if (balance > 0 && settled.size === 0) return bill;

  const lines = bill.lines.map((line) => {
    const paidQty =
      balance <= 0
        ? line.qty
        : sumBy(line.shares, (run) =>
            run.parts.length > 0 && run.parts.every((part) => settled.has(part)) ? run.qty : 0,
          );
    return paidQty > line.paidQty ? { ...line, paidQty, paidAfter: bill.payments.length } : line;
  });
  return lines.some((line, index) => line !== bill.lines[index]) ? { ...bill, lines } : bill;
}
