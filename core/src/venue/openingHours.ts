import { addDays, type CalendarDate, type Instant, instantAt, weekdayOf } from "../time/venueTime";
import type { Venue } from "./types";

export type OpeningTimes = Pick<Venue, "openingHours" | "timezone">;

/** The periods that begin on this date, in order. One may close after midnight. */
export const openingsOn = (
  { openingHours, timezone }: OpeningTimes,
  date: CalendarDate,
): { opens: Instant; closes: Instant }[] =>
  openingHours
    .filter(({ day }) => day === weekdayOf(date))
    .sort((a, b) => a.open.localeCompare(b.open))
    .map(({ open, close }) => ({
      opens: instantAt(date, open, timezone),
      closes: instantAt(close > open ? date : addDays(date, 1), close, timezone),
    }));
