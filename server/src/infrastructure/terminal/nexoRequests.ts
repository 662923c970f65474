import { createHash } from "node:crypto";
import type { Pence } from "@tillhouse/core/money/rounding";
import type { CardAction, TerminalRequest } from "./types";

export type Category = "Payment" | "Reversal" | "Abort" | "TransactionStatus" | "Diagnosis";

/** Sent for trial venues only. The simulator moves no money without it. */
export const TRIAL_HEADER = "x-tillhouse-trial";
const SALE_ID = "tillhouse";

/**
 * Ten letters and digits, the most that nexo allows. Being worked out from our own id, it can be
 * asked about even after a restore has lost the record of it.
 */
export const serviceIdFor = (key: string): string =>
  createHash("sha256")
    .update(key)
    .digest()
    .readBigUInt64BE()
    .toString(36)
    .toUpperCase()
    .padStart(10, "0")
    .slice(-10);

export const categoryOf = (action: CardAction): Category =>
  action === "refund" || action === "release" ? "Reversal" : "Payment";

const pounds = (amount: Pence): number => amount / 100;

export const envelope = (
  category: Category,
  serviceId: string,
  poiId: string,
  body: object,
): object => ({
  SaleToPOIRequest: {
    MessageHeader: {
      ProtocolVersion: "3.0",
      MessageClass: "Service",
      MessageCategory: category,
      MessageType: "Request",
      ServiceID: serviceId,
      SaleID: SALE_ID,
      POIID: poiId,
    },
    [`${category}Request`]: body,
  },
});

export const referenceTo = (request: TerminalRequest, poiId: string): object => ({
  MessageCategory: categoryOf(request.action),
  ServiceID: request.serviceId,
  SaleID: SALE_ID,
  POIID: poiId,
});

const PAYMENT_TYPES = { payment: "Normal", hold: "FirstReservation", capture: "Completion" };

export function requestBody(request: TerminalRequest, poiId: string, askForTip: boolean): object {
  const { action, amount, tip, original } = request;
  const SaleData = {
    SaleTransactionID: { TransactionID: request.id, TimeStamp: request.at },
    SaleReferenceID: request.holdId ?? undefined,
  };
  const OriginalPOITransaction = original && {
    POITransactionID: { TransactionID: original.id, TimeStamp: original.at },
    POIID: poiId,
  };
  if (action === "refund" || action === "release") {
    const ReversedAmount = action === "refund" ? pounds(amount) : undefined;
    return { SaleData, OriginalPOITransaction, ReversalReason: "MerchantCancel", ReversedAmount };
  }
  // A tip of zero opens the tip screen on some terminals, so it is sent only to ask for one.
  const sendsTip = tip > 0 || (askForTip && action === "payment");
  return {
    SaleData,
    PaymentTransaction: {
      AmountsReq: {
        Currency: request.currency,
        RequestedAmount: pounds(amount + tip),
        TipAmount: sendsTip ? pounds(tip) : undefined,
      },
      OriginalPOITransaction: OriginalPOITransaction
        ? { ...OriginalPOITransaction, ReuseCardDataFlag: true }
        : undefined,
    },
    PaymentData: { PaymentType: PAYMENT_TYPES[action] },
  };
}
