import { partName } from "@tillhouse/core/bills/parts";
import { figuresOfPart } from "@tillhouse/core/bills/totals";
import type { Bill, Payment } from "@tillhouse/core/bills/types";
import { saleTitle } from "@tillhouse/core/drafts/sale";
import { formatMoney } from "@tillhouse/core/money/format";
import type { Pence } from "@tillhouse/core/money/rounding";
import { METHOD_NAMES } from "@tillhouse/core/receipts/receiptOf";
import { formatDate, wallClock, type Instant } from "@tillhouse/core/time/venueTime";
import { readVenue } from "@/sync/copy";
import { serverNow } from "@/sync/time";

/** For words made outside a component. */
export const sayMoney = (amount: Pence): string => formatMoney(amount, readVenue().currency);

export function paymentName({ method, route, deposit }: Payment): string {
  if (deposit) return "Deposit";
  return route === "hold" ? "Held card" : METHOD_NAMES[method];
}

/** "Paid by card", "Paid by cash and card" */
export function paidByLabel(payments: readonly Payment[]): string {
  const methods = [...new Set(payments.map(({ method }) => method))].sort();
  if (methods.length === 0) return "Paid";
  return methods.includes("online") ? "Paid online" : `Paid by ${methods.join(" and ")}`;
}

export function partLabel(bill: Bill, part: number | undefined): string | undefined {
  const own = figuresOfPart(bill, part);
  return own && partName(own.part, own.mode);
}

/** "Table 4 · Guest A" */
export const payerName = (bill: Bill, part?: number): string =>
  [saleTitle(bill), partLabel(bill, part)].filter(Boolean).join(" · ");

/** "18:42" today, and with its date on any other day. */
export function sayWhen(at: Instant): string {
  const { timezone } = readVenue();
  const { date, time } = wallClock(at, timezone);
  return date === wallClock(serverNow(), timezone).date ? time : `${formatDate(date)}, ${time}`;
}

export const partPaidBy = (bill: Bill, paymentId: string): number | undefined =>
  bill.parts.find(({ paymentIds }) => paymentIds.includes(paymentId))?.part;
