import { liveRefunds } from "../bills/payments";
import type { Bill } from "../bills/types";
import { sumBy } from "../collections";
import { roundQuantity } from "../quantity";
import type { BillChange } from "../reports/ledger";
import type { CountedReason, FlaggedStockItem, StockItem } from "./types";

export const withFlags = (item: StockItem): FlaggedStockItem => ({
  ...item,
  negative: item.qty < 0,
  low: item.qty <= item.reorderLevel,
});

/** Goods-in and wastage give an amount; a count gives the level that was found. */
export const deltaFor = (reason: CountedReason, qty: number, level: number): number =>
  roundQuantity({ goods_in: qty, waste: -qty, count: qty - level }[reason]);

function addUse(totals: Map<string, number>, bill: Bill | undefined, sign: 1 | -1): void {
  if (!bill) return;
  const restocked = liveRefunds(bill).flatMap(({ restock, lines }) => (restock ? lines : []));
  for (const { id, paidQty, stockUse } of bill.lines) {
    const units = paidQty - sumBy(restocked, ({ lineId, qty }) => (lineId === id ? qty : 0));
    for (const { stockItemId, qty } of stockUse) {
      totals.set(stockItemId, roundQuantity((totals.get(stockItemId) ?? 0) + sign * units * qty));
    }
  }
}

/** How one command moves each stock item: paid units leave, and undone or restocked ones return. */
export function stockDeltas(
  changes: readonly BillChange[],
): [stockItemId: string, delta: number][] {
  const totals = new Map<string, number>();
  for (const { before, after } of changes) {
    addUse(totals, before, 1);
    addUse(totals, after, -1);
  }
  return [...totals].filter(([, delta]) => delta !== 0);
}
