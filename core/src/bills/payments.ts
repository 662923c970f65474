import { sumBy } from "../collections";
import type { Pence } from "../money/rounding";
import type { Bill, Part, Payment, Refund } from "./types";

export const isReversed = (bill: Bill, payment: Payment): boolean =>
  bill.reversals.some(({ paymentId }) => paymentId === payment.id);

/** Payments that stand: not failed and not undone. Some may be pending. */
export const livePayments = (bill: Bill): Payment[] =>
  bill.payments.filter((payment) => payment.status !== "failed" && !isReversed(bill, payment));

export const liveRefunds = (bill: Bill): Refund[] =>
  bill.refunds.filter((refund) => refund.status !== "failed");

export const paymentsOfPart = (bill: Bill, part: Part): Payment[] =>
  part.paymentIds.length === 0
    ? []
    : livePayments(bill).filter(({ id }) => part.paymentIds.includes(id));

export const changeFor = (payment: Pick<Payment, "amount" | "tip" | "tendered">): Pence =>
  payment.tendered === null ? 0 : payment.tendered - payment.amount - payment.tip;

const refundsOf = (bill: Bill, payment: Payment): Refund[] =>
  liveRefunds(bill).filter(({ paymentId }) => paymentId === payment.id);

export const refundableOf = (bill: Bill, payment: Payment): Pence =>
  payment.status === "succeeded" && !isReversed(bill, payment)
    ? payment.amount - sumBy(refundsOf(bill, payment), (refund) => refund.amount)
    : 0;

/** What these live payments have taken off the bill, and what they still may. */
export function takenBy(bill: Bill, payments: readonly Payment[]): { paid: Pence; pending: Pence } {
  const applied = (payment: Payment): Pence =>
    payment.amount - sumBy(refundsOf(bill, payment), (refund) => refund.fromHeld);
  return {
    paid: sumBy(payments, (payment) => (payment.status === "succeeded" ? applied(payment) : 0)),
    pending: sumBy(payments, (payment) => (payment.status === "pending" ? payment.amount : 0)),
  };
}

/** Cash, or a card on a standalone machine: nothing outside the till knows of it. */
export const isKeyedByHand = ({ route }: Pick<Payment, "route">): boolean =>
  route === "drawer" || route === "standalone";
