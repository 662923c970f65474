import { cachedPerObject, groupBy, sumBy } from "../collections";
import { percentOf, spreadOver, vatWithin, type Pence } from "../money/rounding";
import { unitPriceOf } from "../pricing/promotions";
import type { LineFigures, RowFigures, UnitFigures } from "./figures";
import { perUnit } from "./runs";
import type { Bill, BillLine, DiscountSize, VatRow } from "./types";

const netOf = (unit: UnitFigures): Pence => unit.net;

function takeOff(
  size: DiscountSize | null,
  units: readonly UnitFigures[],
  field: "lineDiscount" | "billDiscount",
): void {
  if (!size) return;
  const cost = sumBy(units, netOf);
  const off = Math.min(cost, "percent" in size ? percentOf(cost, size.percent) : size.amount);
  for (const [unit, share] of spreadOver(off, units, netOf)) {
    unit[field] = share;
    unit.net -= share;
  }
}

function unitsBeforeBillDiscount(line: BillLine): UnitFigures[] {
  const price = unitPriceOf(line);
  const units = perUnit(line.prices).map(({ promoId, promoName, saving, carried: brought }) => {
    const carried = Math.min(brought, price - saving);
    const net = price - saving - carried;
    return { price, promoId, promoName, saving, carried, lineDiscount: 0, billDiscount: 0, net };
  });
  takeOff(line.discount, units, "lineDiscount");
  return units;
}

function rowsOf(units: readonly UnitFigures[]): RowFigures[] {
  return [...groupBy(units, (unit) => unit.promoId).values()].map((alike) => {
    const { promoId, promoName, price } = alike[0];
    const subtotal = price * alike.length;
    const saving = sumBy(alike, (unit) => unit.saving);
    const total = sumBy(alike, netOf);
    const manualDiscount = subtotal - saving - total;
    return { promoId, promoName, qty: alike.length, subtotal, saving, manualDiscount, total };
  });
}

const addUp = (line: BillLine, units: UnitFigures[]): LineFigures => ({
  line,
  units,
  rows: rowsOf(units),
  subtotal: unitPriceOf(line) * line.qty,
  total: sumBy(units, netOf),
});

// A change to a long bill leaves most of its lines as they were.
const pricedAlone = cachedPerObject((line: BillLine) => addUp(line, unitsBeforeBillDiscount(line)));

/** What every unit costs: its price, less its promotion, then line discounts, then the bill's. */
export function lineFigures(bill: Pick<Bill, "lines" | "discount">): LineFigures[] {
  if (!bill.discount) return bill.lines.map(pricedAlone);
  const priced = bill.lines.map((line) => ({ line, units: unitsBeforeBillDiscount(line) }));
  const covered = priced.flatMap(({ line, units }) => (line.outsideDiscount ? [] : units));
  takeOff(bill.discount, covered, "billDiscount");
  return priced.map(({ line, units }) => addUp(line, units));
}

/** VAT, worked out once for each rate, highest first. */
export function vatRows(amounts: readonly { rate: number; gross: Pence }[]): VatRow[] {
  return [...groupBy(amounts, ({ rate }) => rate)]
    .map(([rate, atRate]) => {
      const gross = sumBy(atRate, (each) => each.gross);
      return { rate, gross, vat: vatWithin(gross, rate) };
    })
    .sort((a, b) => b.rate - a.rate);
}
