import type { Pence } from "@tillhouse/core/money/rounding";
import type { Instant } from "@tillhouse/core/time/venueTime";

/** The terminal's own name for a transaction. Refunds and captures quote both parts. */
export interface TerminalReference {
  id: string;
  at: string;
}

export type CardAction = "payment" | "hold" | "capture" | "refund" | "release";

export interface TerminalRequest {
  action: CardAction;
  /** Names this exchange to the terminal, so that its outcome can be asked for later. */
  serviceId: string;
  /** The payment, refund or hold that it is for. */
  id: string;
  /** Shared by a hold and its capture. */
  holdId: string | null;
  at: Instant;
  currency: string;
  amount: Pence;
  /** On top of `amount`. */
  tip: Pence;
  /** What a capture, refund or release acts on. */
  original: TerminalReference | null;
}

export interface Approval {
  result: "approved";
  /** All that the card gave for the bill and the tip; `null` if it was simply what was asked. */
  charged: Pence | null;
  tip: Pence;
  reference: TerminalReference | null;
  expiresAt: Instant | null;
}

export type TerminalAnswer =
  | Approval
  /** Certainly no money moved. */
  | { result: "declined"; reason: string }
  | { result: "in_progress" }
  /** The terminal never had this request. */
  | { result: "not_found" }
  /** Money may have moved. */
  | { result: "unknown" };

/** A linked terminal. Another vendor's dialect is another implementation of this. */
export interface CardTerminal {
  send(request: TerminalRequest): Promise<TerminalAnswer>;
  /** What became of a request. It never moves money. */
  status(request: TerminalRequest): Promise<TerminalAnswer>;
  /** Asks it to stop. The outcome is still the request's own answer: it may be too late. */
  abort(request: TerminalRequest): Promise<void>;
  /** Throws `CallFailed` unless it answers and is ready. */
  test(): Promise<void>;
}
