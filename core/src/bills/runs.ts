import { dealsFor } from "../pricing/promotions";
import type { BillLine, PriceRun, RungLine, ShareRun } from "./types";

export type UnitPrice = Omit<PriceRun, "qty">;

/** A run for each of its units. Units of one run are the same object, which keeps shares apart. */
export const perUnit = <R extends { qty: number }>(runs: readonly R[]): R[] =>
  runs.flatMap((run) => Array<R>(run.qty).fill(run));

function toRuns<U extends object>(
  units: readonly U[],
  alike: (a: U, b: U) => boolean,
): (U & { qty: number })[] {
  const runs: (U & { qty: number })[] = [];
  units.forEach((unit, index) => {
    const [previous, last] = [units[index - 1], runs.at(-1)];
    if (previous && last && alike(previous, unit)) last.qty += 1;
    else runs.push(Object.assign({}, unit, { qty: 1 }));
  });
  return runs;
}

export const toPriceRuns = (units: readonly UnitPrice[]): PriceRun[] =>
  toRuns(
    units,
    (a, b) => a.promoId === b.promoId && a.saving === b.saving && a.carried === b.carried,
  );

/** Two shared runs never join, because each divides its own total. */
export const toShareRuns = (units: readonly ShareRun[]): ShareRun[] =>
  toRuns(units, (a, b) => a === b || (a.parts.length < 2 && a.parts.join() === b.parts.join()));

/** Works out one order's promotions. Discounts that units carried from another tab stay with them. */
export function withPrices<L extends RungLine & { prices?: PriceRun[] }>(
  lines: readonly L[],
): (L & { prices: PriceRun[] })[] {
  const deals = dealsFor(lines);
  return lines.map((line, index) => {
    const earlier = perUnit(line.prices ?? []);
    const units = (deals[index] ?? []).map((deal, unit) => ({
      carried: earlier[unit]?.carried ?? 0,
      ...deal,
    }));
    return Object.assign({}, line, { prices: toPriceRuns(units) });
  });
}

export function repriceOrder(lines: readonly BillLine[], orderId: string): BillLine[] {
  const priced = withPrices(lines.filter((line) => line.orderId === orderId));
  const byId = new Map(priced.map((line) => [line.id, line]));
  return lines.map((line) => byId.get(line.id) ?? line);
}

/** The line with only the units at the positions that pass. */
export function keepUnits(line: BillLine, keep: (unit: number) => boolean): BillLine {
  const prices = perUnit(line.prices).filter((_, unit) => keep(unit));
  return {
    ...line,
    qty: prices.length,
    prices: toPriceRuns(prices),
    shares: toShareRuns(perUnit(line.shares).filter((_, unit) => keep(unit))),
    paidQty: Math.min(line.paidQty, prices.length),
    rewardQty: perUnit(line.prices).filter((_, unit) => keep(unit) && unit < line.rewardQty).length,
  };
}
