import { isCalledOff } from "@tillhouse/core/bookings/status";
import { sumBy } from "@tillhouse/core/collections";
import type { CalendarDate } from "@tillhouse/core/time/venueTime";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import { BOOKINGS, boundsOf } from "./kinds";

/** Guests booked on a business day, leaving out cancellations and no-shows. */
export async function coversOn(records: VenueReader, date: CalendarDate): Promise<number> {
  const day = await boundsOf(records, date);
  const { items } = await records.list(BOOKINGS, { ...day, limit: Infinity });
  return sumBy(items, (booking) => (isCalledOff(booking) ? 0 : booking.partySize));
}
