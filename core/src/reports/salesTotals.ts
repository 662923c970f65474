import type { PaymentMethod, VatRow } from "../bills/types";
import { sumBy } from "../collections";
import type { Pence } from "../money/rounding";
import { ALL, rowOf, rowsOf, type Tally } from "./tally";

/** Gross, net and VAT are before refunds. `byMethod` is takings: tips in, change and refunds out. */
export interface SalesTotals {
  grossSales: Pence;
  net: Pence;
  vat: Pence;
  byRate: VatRow[];
  discounts: Pence;
  serviceCharge: Pence;
  tips: Pence;
  /** The gross of `refundsByRate`, and `serviceRefunded`. */
  refunds: Pence;
  refundVat: Pence;
  refundsByRate: VatRow[];
  serviceRefunded: Pence;
  voids: Pence;
  writeOffs: Pence;
  deposits: { taken: Pence; used: Pence; returned: Pence };
  /** In money that is on no closed bill: deposits, payments on open tabs and overpayments. */
  heldChange: Pence;
  billCount: number;
  byMethod: Record<PaymentMethod, Pence>;
}

const ratesOf = (tally: Tally, breakdown: "sold" | "refunded"): VatRow[] =>
  rowsOf(tally, breakdown)
    .map(([rate, sum]) => ({ rate: Number(rate), gross: sum("gross"), vat: sum("vat") }))
    .sort((a, b) => b.rate - a.rate);

export function totalsOf(tally: Tally): SalesTotals {
  const total = rowOf(tally, "total", ALL);
  const takings = (method: PaymentMethod): Pence => rowOf(tally, "method", method)("takings");
  const [byRate, refundsByRate] = [ratesOf(tally, "sold"), ratesOf(tally, "refunded")];
  const grossSales = sumBy(byRate, (row) => row.gross);
  const vat = sumBy(byRate, (row) => row.vat);
  return {
    grossSales,
    net: grossSales - vat,
    vat,
    byRate,
    discounts: total("discounts"),
    serviceCharge: total("serviceCharge"),
    tips: total("tips"),
    refunds: sumBy(refundsByRate, (row) => row.gross) + total("serviceRefunded"),
    refundVat: sumBy(refundsByRate, (row) => row.vat),
    refundsByRate,
    serviceRefunded: total("serviceRefunded"),
    voids: total("voids"),
    writeOffs: total("writeOffs"),
    deposits: {
      taken: total("depositsTaken"),
      used: total("depositsUsed"),
      returned: total("depositsReturned"),
    },
    heldChange: total("heldChange"),
    billCount: total("billCount"),
    byMethod: { cash: takings("cash"), card: takings("card"), online: takings("online") },
  };
}

export const takingsOf = ({ byMethod }: SalesTotals): Pence =>
  sumBy(Object.values(byMethod), (amount) => amount);

/** No sale, and no money moved. */
export const isBlank = (totals: SalesTotals): boolean =>
  ![
    totals.billCount,
    totals.grossSales,
    totals.voids,
    totals.refunds,
    ...Object.values(totals.byMethod),
  ].some(Boolean);
