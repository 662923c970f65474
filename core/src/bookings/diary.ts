import { clamp } from "../clamp";
import { cachedPerObject } from "../collections";
import { MINUTE_MS } from "../time/durations";
import {
  addDays,
  businessDayStart,
  type CalendarDate,
  instantAt,
  toInstant,
  type TradingDay,
  wallClock,
} from "../time/venueTime";
import { type OpeningTimes, openingsOn } from "../venue/openingHours";
import { isExpected } from "./status";
import { endOf, overlaps, type Span } from "./tables";
import type { Booking } from "./types";

export const byStart = cachedPerObject((bookings: Readonly<Record<string, Booking>>): Booking[] =>
  Object.values(bookings).sort((a, b) => a.start.localeCompare(b.start)),
);

/** A till shows a table as booked from this long before the party is due. */
const WARNING_MINUTES = 180;

/** The next party due at a table, including one that is late. `bookings` are in order. */
export function nextAt(
  bookings: readonly Booking[],
  tableId: string,
  now: number,
): Booking | undefined {
  const soon = { start: toInstant(now), durationMin: WARNING_MINUTES };
  return bookings.find(
    (booking) =>
      booking.tableIds.includes(tableId) && isExpected(booking) && overlaps(soon, booking),
  );
}

/** The whole hours of a business day that hold its opening times and every booking. */
export function timelineSpan(
  venue: OpeningTimes & TradingDay,
  date: CalendarDate,
  bookings: readonly Span[],
): Span {
  const open = openingsOn(venue, date).flatMap(({ opens, closes }) => [opens, closes]);
  const usual = ["12:00", "23:00"].map((time) => instantAt(date, time, venue.timezone));
  const moments = [
    ...(open.length > 0 ? open : usual),
    ...bookings.flatMap((booking) => [booking.start, endOf(booking)]),
  ].map(Date.parse);
  const dayEnd = Date.parse(businessDayStart(addDays(date, 1), venue));
  const first = Math.floor(Math.min(...moments) / MINUTE_MS) * MINUTE_MS;
  const last = Math.min(Math.max(...moments), dayEnd);
  const start = first - Number(wallClock(first, venue.timezone).time.slice(3)) * MINUTE_MS;
  const hours = Math.max(1, Math.ceil((last - start) / (60 * MINUTE_MS)));
  return { start: toInstant(start), durationMin: hours * 60 };
}

/** How far through the span a moment falls, from 0 to 100. */
export const percentThrough = ({ start, durationMin }: Span, moment: number): number =>
  clamp(((moment - Date.parse(start)) * 100) / (durationMin * MINUTE_MS), 0, 100);

/** A browser's date field passes through years such as 0020 while one is typed. */
export const isWholeDate = (typed: string | null): boolean => /^2[01]\d\d-/.test(typed ?? "");
