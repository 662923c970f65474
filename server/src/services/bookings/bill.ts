import { randomUUID } from "node:crypto";
import { billTitle } from "@tillhouse/core/bills/titles";
import { figuresOf } from "@tillhouse/core/bills/totals";
import type { Bill } from "@tillhouse/core/bills/types";
import { NO_MONEY } from "@tillhouse/core/bookings/money";
import type { Booking } from "@tillhouse/core/bookings/types";
import { sumBy } from "@tillhouse/core/collections";
import type { BillOpening } from "@tillhouse/core/commands/types";
import { ringCharge } from "@tillhouse/core/menu/ringLine";
import { clash } from "@tillhouse/core/refusal";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import { venueOf } from "../kinds";
import { needBill, openTabsAt } from "../sales/findBills";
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

type Seat = Pick<BillOpening, "kind" | "tableId">;

/** It has no guests of its own, since merging it into a tab would add them to that tab's. */
const WAITING: Seat & { guests: null } = { kind: "booking", guests: null };

async function open(tx: VenueTx, booking: Booking, billId: string, seat: Seat): Promise<Bill> {
  const { id: bookingId, name, partySize: guests, customerId } = booking;
  const opening = await serverOpening(tx, { name, guests, customerId, bookingId, ...seat });
  return issue(tx, { type: "openBill", billId, opening });
}

/** Every device keeps every open bill, so a booking gets one only when it is needed. */
export async function openBillFor(
  tx: VenueTx,
  booking: Booking,
  seat: Seat = WAITING,
): Promise<Bill> {
  const existing = await billOf(tx, booking);
  if (existing?.status === "open") return existing;
  const billId = randomUUID();
  await tx.put(BOOKINGS, { ...booking, ...NO_MONEY, billId, noShowPaymentId: null });
  return open(tx, booking, billId, seat);
}

/** A deposit moves onto a new tab, whose age then counts from the party's arrival. */
export async function openTabFor(tx: VenueTx, booking: Booking, joinTab: boolean): Promise<Bill> {
  const [tableId = null] = booking.tableIds;
  const seat: Seat = { kind: "tab", tableId };
  const [there] = tableId ? await openTabsAt(tx, tableId) : [];
  const own = await openBillFor(tx, booking, there ? WAITING : seat);
  if (own.kind === "tab") return own;
  if (there && !joinTab) {
    throw clash("table_taken", `Their table already has an open tab: ${billTitle(there)}.`);
  }
  const tab = there ?? (await open(tx, booking, randomUUID(), seat));
  return issue(tx, { type: "mergeBill", billId: own.id, intoBillId: tab.id });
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
    await issue(tx, { type: "editBill", billId, details: { customerId: null } });
    await issue(tx, {
      type: "addOrder",
      billId,
      order: { id: randomUUID(), channel: "till", lines },
    });
  }
  await issue(tx, { type: "closeBill", billId });
}
