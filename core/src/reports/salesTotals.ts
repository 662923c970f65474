import type { PaymentMethod } from "../bills/types";
import type { Pence } from "../money/rounding";
import { type LedgerEntry, vatOf } from "./ledger";

/** Gross, net and VAT are before refunds. `byMethod` is takings: tips in, change and refunds out. */
export interface SalesTotals {
  grossSales: Pence;
  net: Pence;
  vat: Pence;
  discounts: Pence;
  serviceCharge: Pence;
  tips: Pence;
  refunds: Pence;
  refundVat: Pence;
  voids: Pence;
  writeOffs: Pence;
  billCount: number;
  byMethod: Record<PaymentMethod, Pence>;
}

export const noSales = (): SalesTotals => ({
  grossSales: 0,
  net: 0,
  vat: 0,
  discounts: 0,
  serviceCharge: 0,
  tips: 0,
  refunds: 0,
  refundVat: 0,
  voids: 0,
  writeOffs: 0,
  billCount: 0,
  byMethod: { cash: 0, card: 0, online: 0 },
});

export function addToTotals(totals: SalesTotals, entry: LedgerEntry): void {
  const sign = entry.kind === "reopened" || entry.kind === "reversal" ? -1 : 1;
  switch (entry.kind) {
    case "sale":
    case "reopened":
      totals.billCount += sign;
      totals.grossSales += sign * entry.gross;
      totals.vat += sign * vatOf(entry);
      totals.net = totals.grossSales - totals.vat;
      totals.discounts += sign * entry.discounts;
      totals.serviceCharge += sign * entry.service;
      break;
    case "payment":
    case "reversal":
      totals.byMethod[entry.method] += sign * (entry.amount + entry.tip);
      totals.tips += sign * entry.tip;
      break;
    case "refund":
      totals.byMethod[entry.method] -= entry.amount;
      totals.refunds += entry.amount - entry.fromHeld;
      totals.refundVat += vatOf(entry);
      break;
    case "void":
      totals.voids += entry.amount;
      break;
    case "writeOff":
      totals.writeOffs += entry.amount;
  }
}
