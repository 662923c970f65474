import { receiptPath } from "@tillhouse/core/receipts/address";
import { receiptOf } from "@tillhouse/core/receipts/receiptOf";
import type { Receipt } from "@tillhouse/core/receipts/types";
import { headingOf } from "@tillhouse/core/receipts/wording";
import { CallFailed } from "../../infrastructure/outbound/guard";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import type { Context } from "../context";
import { venueOf } from "../kinds";
import { needBill } from "../sales/findBills";

/** A receipt as it stood when it was asked for, waiting in a job. */
export interface Outgoing {
  billId: string;
  receipt: Receipt;
  /** Its public page; `null` when the server has no address that guests can reach. */
  link: string | null;
}

export interface ReceiptChoice {
  billId: string;
  part?: number;
  /** The server's own public address, for a venue that has set none. */
  serverUrl?: string;
}

export async function outgoingReceipt(tx: VenueTx, choice: ReceiptChoice): Promise<Outgoing> {
  const bill = await needBill(tx, choice.billId);
  const venue = await venueOf(tx);
  const base = venue.publicUrl || choice.serverUrl;
  return {
    billId: bill.id,
    receipt: receiptOf(bill, venue, { part: choice.part }),
    link: base ? base + receiptPath(bill, choice.part) : null,
  };
}

export function logUndelivered(
  context: Context,
  venueId: string,
  { billId, receipt }: Outgoing,
  verb: "printed" | "emailed",
  error: unknown,
): Promise<void> {
  const why = error instanceof CallFailed ? ` ${error.message}` : "";
  const summary = `${headingOf(receipt)} could not be ${verb}.${why}`;
  return context.writeVenue(venueId, (tx) =>
    tx.audit({ action: "receipt.undelivered", subjectId: billId, summary }),
  );
}
