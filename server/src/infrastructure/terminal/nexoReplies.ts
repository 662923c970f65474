import { LIMITS } from "@tillhouse/core/limits";
import { toInstant } from "@tillhouse/core/time/venueTime";
import * as z from "zod";
import type { TerminalAnswer } from "./types";

/** Decimal pounds, which some vendors send as text. */
export const nexoAmount = z
  .union([z.number(), z.string().regex(/^\d+(\.\d+)?$/)])
  .transform((pounds) => Math.round(Number(pounds) * 100))
  .pipe(z.number().min(0).max(LIMITS.amount));

const response = z.object({
  Result: z.enum(["Success", "Partial", "Failure"]),
  ErrorCondition: z.string().nullish(),
});

const poiData = z.object({
  POITransactionID: z.object({
    TransactionID: z.string().max(LIMITS.nameLength),
    TimeStamp: z.string().max(LIMITS.nameLength),
  }),
});

const outcome = z.object({
  Response: response,
  POIData: poiData.nullish().catch(null),
  PaymentResult: z
    .object({
      AmountsResp: z
        .object({
          AuthorizedAmount: nexoAmount,
          TipAmount: nexoAmount.nullish(),
          CashBackAmount: nexoAmount.nullish(),
          TotalFeesAmount: nexoAmount.nullish(),
        })
        .nullish(),
      ValidityDate: z.coerce.date().nullish().catch(null),
    })
    .nullish(),
});

const outcomes = z.object({
  PaymentResponse: outcome.optional(),
  ReversalResponse: outcome.optional(),
});

const message = z.object({
  SaleToPOIResponse: outcomes.extend({
    MessageHeader: z.object({ ServiceID: z.string() }),
    DiagnosisResponse: z.object({ Response: response }).optional(),
    TransactionStatusResponse: z
      .object({
        Response: response,
        RepeatedMessageResponse: z
          .object({
            MessageHeader: z.object({ ServiceID: z.string() }).optional(),
            RepeatedResponseMessageBody: outcomes,
          })
          .optional(),
      })
      .optional(),
  }),
});

export type NexoReply = z.infer<typeof message>["SaleToPOIResponse"];

/** `null` unless the text is a well-formed reply to this very request. */
export function readReply(text: string, serviceId: string): NexoReply | null {
  try {
    const reply = message.parse(JSON.parse(text)).SaleToPOIResponse;
    return reply.MessageHeader.ServiceID === serviceId ? reply : null;
  } catch {
    return null;
  }
}

const REASONS = new Map([
  ["Aborted", "Cancelled at the till."],
  ["Cancel", "Cancelled on the terminal."],
  ["Refusal", "The card was declined."],
  ["InvalidCard", "The terminal cannot accept that card."],
  ["WrongPIN", "The PIN was wrong."],
  ["PaymentRestriction", "That card cannot be used for this."],
  ["Busy", "The terminal is busy. Try again in a moment."],
  ["UnreachableHost", "The terminal could not reach the bank. Try again."],
  ["DeviceOut", "The terminal is out of service."],
  ["UnavailableDevice", "The terminal is not available."],
  ["LoggedOut", "The terminal is logged out."],
  ["NotAllowed", "The terminal does not allow this. A simulator serves trial venues only."],
  ["NotFound", "The terminal does not know the original payment."],
]);

export const reasonFor = (condition: string | null | undefined): string =>
  REASONS.get(condition ?? "") ?? "The terminal refused the request. Check its settings.";

export function answerIn(body: z.infer<typeof outcomes> | null | undefined): TerminalAnswer {
  const found = body?.PaymentResponse ?? body?.ReversalResponse;
  if (!found) return { result: "unknown" };
  const { Result, ErrorCondition } = found.Response;
  if (Result === "Failure") {
    if (ErrorCondition === "InProgress") return { result: "in_progress" };
    return { result: "declined", reason: reasonFor(ErrorCondition) };
  }
  const amounts = found.PaymentResult?.AmountsResp;
  const extras = (amounts?.CashBackAmount ?? 0) + (amounts?.TotalFeesAmount ?? 0);
  const charged = amounts ? amounts.AuthorizedAmount - extras : null;
  // Money was taken, but the reply does not say how much.
  if (charged === null ? Result === "Partial" : charged <= 0) return { result: "unknown" };
  const reference = found.POIData?.POITransactionID;
  const validUntil = found.PaymentResult?.ValidityDate;
  return {
    result: "approved",
    charged,
    tip: amounts?.TipAmount ?? 0,
    reference: reference ? { id: reference.TransactionID, at: reference.TimeStamp } : null,
    expiresAt: validUntil ? toInstant(validUntil.getTime()) : null,
  };
}

/** A status's own "Success" only means found: the real result, perhaps a decline, is inside. */
export function statusIn(reply: NexoReply | null, askedAbout: string): TerminalAnswer {
  const status = reply?.TransactionStatusResponse;
  if (status?.Response.Result === "Success") {
    const repeated = status.RepeatedMessageResponse;
    const about = repeated?.MessageHeader?.ServiceID ?? askedAbout;
    return answerIn(about === askedAbout ? repeated?.RepeatedResponseMessageBody : null);
  }
  if (status?.Response.ErrorCondition === "InProgress") return { result: "in_progress" };
  return { result: status?.Response.ErrorCondition === "NotFound" ? "not_found" : "unknown" };
}
