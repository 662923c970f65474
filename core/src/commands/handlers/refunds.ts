import { isKeyedByHand, refundableOf, requirePayment } from "../../bills/payments";
import {
  grossByRate,
  priceRefundedLines,
  refundDue,
  refundSources,
  refundVat,
  unrefunded,
  unrefundedLines,
} from "../../bills/refunds";
import type { Bill, Refund, RefundedLine } from "../../bills/types";
import { replaceById, sumBy } from "../../collections";
import { LIMITS } from "../../limits";
import { spreadOver, type Pence } from "../../money/rounding";
import { clash, invalid, notFound } from "../../refusal";
import { requireWhole, type Handler } from "../workbench";

/** Sales at one VAT rate or, with no rate, service. */
interface Pot {
  rate: number | null;
  gross: Pence;
}

function potsFor(bill: Bill, lines: readonly RefundedLine[]): Pot[] {
  if (lines.length > 0) return grossByRate(bill, lines);
  const { vat, service } = unrefunded(bill);
  return [...vat, { rate: null, gross: service }];
}

export const refund: Handler<"refund"> = (bill, action, bench) => {
  if ((action.amount === undefined) === (action.lines === undefined)) {
    throw invalid("amount", "Give either an amount or the items to refund.");
  }
  if (bill.refunds.some(({ id }) => id === action.refundId)) {
    throw clash("duplicate", "That refund is already on this bill.");
  }
  const items = priceRefundedLines(bill, action.lines ?? [], action.paymentId);
  let owed = action.amount ?? sumBy(items, (line) => line.amount);
  if (action.lines && owed === 0) throw invalid("lines", "Nothing was paid for that.");
  requireWhole(owed, "amount", 1, LIMITS.amount);

  const sources =
    action.paymentId === undefined
      ? refundSources(bill, items)
      : [requirePayment(bill, action.paymentId)];
  const available = sumBy(sources, (payment) => refundableOf(bill, payment));
  if (owed > available) {
    throw clash("refund_exceeds", `No more than ${bench.money(available)} can be refunded.`);
  }

  // Nothing is sold until the bill closes, so before that the money only goes back on the balance.
  const isSale = bill.status === "closed";
  let held = isSale ? (action.lines ? 0 : refundDue(bill)) : owed;
  const pots = potsFor(bill, isSale ? items : []);
  // A bare amount names no items, but one that gives back all that is left covers every one of them.
  const returnsAll = owed > held && owed - held >= sumBy(pots, (pot) => pot.gross);
  const covered =
    action.lines || !returnsAll ? items : priceRefundedLines(bill, unrefundedLines(bill));
  const owedAgain =
    isSale || !action.lines
      ? undefined
      : { lines: [...action.lines], paymentCount: bill.payments.length };
  let refunded = bill;
  for (const [index, payment] of sources.entries()) {
    const amount = Math.min(owed, refundableOf(bill, payment));
    if (amount === 0) break;
    const fromHeld = Math.min(amount, held);
    const drawn = spreadOver(amount - fromHeld, pots, (pot) => pot.gross);
    const record: Refund = {
      ...bench.approved(action.reason),
      id: index === 0 ? action.refundId : `${action.refundId}-${index + 1}`,
      paymentId: payment.id,
      method: payment.method,
      route: payment.route,
      status: isKeyedByHand(payment) ? "succeeded" : "pending",
      amount,
      fromHeld,
      vat: drawn.flatMap(([{ rate }, gross]) =>
        rate === null || gross === 0 ? [] : { rate, gross, vat: refundVat(refunded, rate, gross) },
      ),
      service: sumBy(drawn, ([{ rate }, gross]) => (rate === null ? gross : 0)),
      lines: index === 0 && isSale ? covered : [],
      owedAgain: index === 0 ? owedAgain : undefined,
      restock: action.restock ?? false,
      providerRef: null,
      failure: null,
      deviceId: bench.command.deviceId,
    };
    for (const [pot, gross] of drawn) pot.gross = Math.max(0, pot.gross - gross);
    owed -= amount;
    held -= fromHeld;
    refunded = { ...refunded, refunds: [...refunded.refunds, record] };
  }
  return refunded;
};

export const resolveRefund: Handler<"resolveRefund"> = (bill, answer) => {
  const asked = bill.refunds.find(({ id }) => id === answer.refundId);
  if (!asked) throw notFound("refund");
  if (asked.status === answer.status) return bill;
  if (asked.status !== "pending") {
    throw clash("already_answered", `That refund has already ${asked.status}.`);
  }
  const { status, providerRef = null, failure = null } = answer;
  return {
    ...bill,
    refunds: replaceById(bill.refunds, { ...asked, status, providerRef, failure }),
  };
};
