import { liveRefunds } from "../bills/payments";
import { refundableTotal } from "../bills/refunds";
import type { Bill } from "../bills/types";
import { isMade } from "../kitchen/board";
import type { Ticket } from "../kitchen/types";
import type { OrderStage } from "./types";

/** How far a web order has got. It is ready only when all of it is. */
export function orderStage(bill: Bill, ticket: Ticket | undefined): OrderStage {
  if (!ticket) return bill.status === "open" ? "paying" : "unpaid";
  if (liveRefunds(bill).length > 0 && refundableTotal(bill) === 0) return "refunded";
  const wanted = ticket.lines.filter(({ qty }) => qty > 0);
  if (wanted.every(({ status }) => status === "served")) return "served";
  if (wanted.every(isMade)) return "ready";
  return wanted.some(({ status }) => status !== "new") ? "preparing" : "received";
}
