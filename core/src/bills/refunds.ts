import { range, sumBy } from "../collections";
import { vatWithin, type Pence } from "../money/rounding";
import { clash, invalid } from "../refusal";
import { vatRows } from "./goods";
import { liveRefunds, refundableOf } from "./payments";
import { perUnit } from "./runs";
import { figuresOf } from "./totals";
import type { Bill, BillLine, LineQty, Payment, RefundedLine, VatRow } from "./types";

/** Positions of the line's units that have not been refunded. */
export function unrefundedUnits(bill: Bill, line: BillLine): number[] {
  const lines = liveRefunds(bill).flatMap((refund) => refund.lines);
  const gone = new Set(lines.flatMap(({ lineId, units }) => (lineId === line.id ? units : [])));
  return range(line.qty).filter((unit) => !gone.has(unit));
}

export const refundableTotal = (bill: Bill): Pence =>
  sumBy(bill.payments, (payment) => refundableOf(bill, payment));

export const refundDue = (bill: Bill): Pence => Math.max(0, -figuresOf(bill).balance);

const partsPaidBy = (bill: Bill, paymentId: string | undefined): number[] =>
  bill.parts.flatMap((part) => (part.paymentIds.some((id) => id === paymentId) ? part.part : []));

/** Units refunded on an open tab, where nobody has paid since. */
const unitsOwedAgain = (bill: Bill, line: BillLine): number =>
  sumBy(liveRefunds(bill), ({ owedAgain }) =>
    bill.status === "open" && owedAgain?.paymentCount === bill.payments.length
      ? sumBy(owedAgain.lines, ({ lineId, qty }) => (lineId === line.id ? qty : 0))
      : 0,
  );

export const unrefundedLines = (bill: Bill): LineQty[] =>
  bill.lines
    .map((line) => ({ lineId: line.id, qty: unrefundedUnits(bill, line).length }))
    .filter(({ qty }) => qty > 0);

/** What was really paid for these items, taking first the units that this payment's guest had. */
export function priceRefundedLines(
  bill: Bill,
  asked: readonly LineQty[],
  paymentId?: string,
): RefundedLine[] {
  if (new Set(asked.map(({ lineId }) => lineId)).size < asked.length) {
    throw invalid("lines", "Name each line once.");
  }
  const ownParts = partsPaidBy(bill, paymentId);
  const byId = new Map(figuresOf(bill).lines.map((figures) => [figures.line.id, figures]));
  return asked.map(({ lineId, qty }) => {
    const figures = byId.get(lineId);
    if (!figures) throw invalid("lines", "That item is not on this bill.");
    const { line } = figures;
    const runs = perUnit(line.shares);
    const isOwn = (unit: number): number =>
      Number(runs[unit]?.parts.some((part) => ownParts.includes(part)));
    const left = unrefundedUnits(bill, line)
      .sort((a, b) => isOwn(b) - isOwn(a))
      .slice(unitsOwedAgain(bill, line));
    if (qty > left.length) {
      const count = left.length === 0 ? "No more" : `Only ${left.length}`;
      throw clash("refund_exceeds", `${count} of ${line.name} can be refunded.`);
    }
    const units = left.slice(0, qty);
    return { lineId, qty, units, amount: sumBy(units, (unit) => figures.units[unit]?.net ?? 0) };
  });
}

export function grossByRate(bill: Bill, lines: readonly RefundedLine[]): VatRow[] {
  const rates = new Map(bill.lines.map((line) => [line.id, line.vatRate]));
  return vatRows(lines.map((line) => ({ rate: rates.get(line.lineId) ?? 0, gross: line.amount })));
}

/** The bill's sales at each rate, and its service, less what has been refunded. */
export function unrefunded(bill: Bill): { vat: VatRow[]; service: Pence } {
  const { vat, serviceCharge } = figuresOf(bill);
  const refunds = liveRefunds(bill);
  const refunded = refunds.flatMap((refund) => refund.vat);
  const less = (row: VatRow, field: "gross" | "vat"): Pence =>
    Math.max(0, row[field] - sumBy(refunded, (each) => (each.rate === row.rate ? each[field] : 0)));
  return {
    vat: vat.map((row) => ({ rate: row.rate, gross: less(row, "gross"), vat: less(row, "vat") })),
    service: serviceCharge - sumBy(refunds, (refund) => refund.service),
  };
}

/** Refunds of a bill never give back more VAT than it held, and all of it in the end. */
export function refundVat(bill: Bill, rate: number, gross: Pence): Pence {
  const left = unrefunded(bill).vat.find((row) => row.rate === rate);
  if (!left) return 0;
  return Math.min(
    gross,
    gross >= left.gross ? left.vat : Math.min(left.vat, vatWithin(gross, rate)),
  );
}

/** The payments that a refund can go back to: those of the guests who had the items, then the latest. */
export function refundSources(bill: Bill, lines: readonly RefundedLine[]): Payment[] {
  const shares = new Map(bill.lines.map((line) => [line.id, line.shares]));
  const guests = new Set(
    lines.flatMap(({ lineId, units }) => {
      const runs = perUnit(shares.get(lineId) ?? []);
      return units.flatMap((unit) => runs[unit]?.parts ?? []);
    }),
  );
  const hadItems = (payment: Payment): number =>
    Number(partsPaidBy(bill, payment.id).some((part) => guests.has(part)));
  return bill.payments
    .filter((payment) => refundableOf(bill, payment) > 0)
    .reverse()
    .sort((a, b) => hadItems(b) - hadItems(a));
}
