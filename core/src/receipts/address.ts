import { livePayments } from "../bills/payments";
import type { Bill } from "../bills/types";

/** The customer whose receipt this is: a part's own payer, or the bill's one customer. */
export function receiptOwner(bill: Bill, part?: number): string | null {
  const paymentIds = bill.parts.find((each) => each.part === part)?.paymentIds ?? [];
  const payers = new Set(
    livePayments(bill)
      .filter((payment) => part === undefined || paymentIds.includes(payment.id))
      .flatMap((payment) => payment.customerId ?? []),
  );
  if (part === undefined && bill.customerId !== null) payers.add(bill.customerId);
  const isShared =
    payers.size > 1 || (part === undefined && bill.parts.length > 0 && !bill.customerId);
  return isShared ? null : ([...payers][0] ?? null);
}

/**
 * The guests of a split all hold the bill's code and can change `part`, so there the address must
 * also name the customer before the page shows their card.
 */
export function cardHolder(bill: Bill, part?: number, claimed?: string): string | null {
  // A web customer only typed the phone number, which may be someone else's.
  if (bill.kind === "web") return null;
  const owner = receiptOwner(bill, part);
  return bill.parts.length === 0 || claimed === owner ? owner : null;
}

/** The public page's address, to put after the venue's own. It can be made offline. */
export function receiptPath(bill: Bill, part?: number): string {
  const owner = bill.parts.length > 0 ? receiptOwner(bill, part) : null;
  const query = [part !== undefined && `part=${part}`, owner && `for=${owner}`].filter(Boolean);
  return `/r/${encodeURIComponent(bill.receiptCode)}${query.length > 0 ? "?" : ""}${query.join("&")}`;
}
