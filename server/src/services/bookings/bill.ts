import { randomUUID } from "node:crypto";
import { figuresOf } from "@tillhouse/core/bills/totals";
import type { Bill } from "@tillhouse/core/bills/types";
import { NO_MONEY } from "@tillhouse/core/bookings/money";
import type { Booking } from "@tillhouse/core/bookings/types";
import { sumBy } from "@tillhouse/core/collections";
import { ringCharge } from "@tillhouse/core/menu/ringLine";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import { venueOf } from "../kinds";
import { needBill } from "../sales/findBills";
import { issue } from "../sales/runCommand";
import { serverOpening } from "../sales/sell";
import { BOOKINGS } from "./kinds";

export const billOf = async (records: VenueReader, { billId }: Booking): Promise<Bill | null> =>
  billId ? needBill(records, billId) : null;

/** The bill that holds a booking's money until the party is seated. */
export async function waitingBillOf(records: VenueReader, booking: Booking): Promise<Bill | null> {
  const bill = await billOf(records, booking);
  return bill?.status === "open" && bill.kind === "booking" ? bill : null;
}

/** Every device keeps every open bill, so a booking gets one only when it is needed. */
export async function openBillFor(tx: VenueTx, booking: Booking): Promise<Bill> {
  const existing = await billOf(tx, booking);
  if (existing?.status === "open") return existing;
  const { id: bookingId, name, partySize: guests, customerId } = booking;
  const billId = randomUUID();
  await tx.put(BOOKINGS, { ...booking, ...NO_MONEY, billId, noShowPaymentId: null });
  const opening = await serverOpening(tx, { kind: "booking", name, guests, customerId, bookingId });
  return issue(tx, { type: "openBill", billId, opening });
}

/** Closes a waiting bill. Whatever money is on it becomes a sale, at the venue's rate of VAT. */
export async function closeAsKept(tx: VenueTx, booking: Booking, bill: Bill): Promise<void> {
  const billId = bill.id;
  const held = -figuresOf(bill).balance;
  const fee = sumBy(bill.payments, ({ id, status, amount }) =>
    id === booking.noShowPaymentId && status === "succeeded" ? amount : 0,
  );
  const { vatRate } = await venueOf(tx);
  const lines = [
    { name: "Deposit kept", unitPrice: held - fee },
    { name: "No-show charge", unitPrice: Math.min(held, fee) },
  ]
    .filter(({ unitPrice }) => unitPrice > 0)
    .map((charge) => ringCharge({ ...charge, id: randomUUID(), vatRate, rungAt: tx.now }));
  if (lines.length > 0) {
    // Not turning up earns no points.
    await issue(tx, { type: "editBill", billId, details: { customerId: null, guests: null } });
    await issue(tx, {
      type: "addOrder",
      billId,
      order: { id: randomUUID(), channel: "till", lines },
    });
  }
  await issue(tx, { type: "closeBill", billId });
}
