import { unpaidUnits } from "../bills/parts";
import { perUnit } from "../bills/runs";
import type { Bill, BillLine } from "../bills/types";

/** A line with a unit of the reward that this payer is about to be charged for. */
export function rewardableLine(
  bill: Bill,
  rewardProductId: string,
  part?: number,
): BillLine | undefined {
  if (bill.status !== "open") return undefined;
  const isPayers = (line: BillLine): boolean =>
    part === undefined ||
    bill.splitMode !== "items" ||
    (perUnit(line.shares)[line.rewardQty]?.parts[0] ?? 1) === part;
  return bill.lines.find(
    (line) =>
      line.productId === rewardProductId &&
      line.rewardQty + line.paidQty < line.qty &&
      unpaidUnits(bill, line).includes(line.rewardQty) &&
      isPayers(line),
  );
}
