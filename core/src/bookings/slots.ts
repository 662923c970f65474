import { MINUTE_MS } from "../time/durations";
import { type CalendarDate, type Instant, toInstant } from "../time/venueTime";
import { type OpeningTimes, openingsOn } from "../venue/openingHours";

export const WEB_BOOKING = {
  stepMinutes: 30,
  noticeMinutes: 30,
  daysAhead: 180,
  /** How long an unpaid booking keeps its table. */
  payMinutes: 15,
} as const;

/** When a web booking may start: on the half hour from opening, and over by closing time. */
export function startsOn(
  venue: OpeningTimes,
  date: CalendarDate,
  durationMin: number,
  now: number,
): Instant[] {
  const earliest = now + WEB_BOOKING.noticeMinutes * MINUTE_MS;
  const latest = now + (WEB_BOOKING.daysAhead + 1) * 24 * 60 * MINUTE_MS;
  const starts = new Set<Instant>();
  for (const { opens, closes } of openingsOn(venue, date)) {
    const first = Date.parse(opens);
    // A lunch that is shorter than a booking can still be booked from its start.
    const last = Math.max(first, Date.parse(closes) - durationMin * MINUTE_MS);
    for (let at = first; at <= last; at += WEB_BOOKING.stepMinutes * MINUTE_MS) {
      if (at >= earliest && at <= latest) starts.add(toInstant(at));
    }
  }
  return [...starts].sort();
}
