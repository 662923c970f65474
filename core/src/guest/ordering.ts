import { isRunning } from "../pricing/schedule";
import { type Instant, wallClock, weekdayOf } from "../time/venueTime";
import { dayName } from "../time/weekdays";
import type { Venue } from "../venue/types";
import type { Coordinates } from "./types";

type Hours = Pick<Venue, "openingHours" | "timezone">;

export const isOpenAt = ({ openingHours, timezone }: Hours, at: Instant | number): boolean =>
  openingHours.some(({ day, open, close }) =>
    isRunning(
      { days: [day], startTime: open, endTime: close, startDate: null, endDate: null },
      at,
      timezone,
    ),
  );

/** "today at 17:00", "on Friday at 12:00", or `null` for a venue with no hours. */
export function nextOpening({ openingHours, timezone }: Hours, at: number): string | null {
  const { date, time } = wallClock(at, timezone);
  const [next] = openingHours
    .map(({ day, open }) => {
      const daysAhead = (day - weekdayOf(date) + 7) % 7;
      return { day, open, daysAhead: daysAhead === 0 && open <= time ? 7 : daysAhead };
    })
    .sort((a, b) => a.daysAhead - b.daysAhead || a.open.localeCompare(b.open));
  if (!next) return null;
  return `${["today", "tomorrow"][next.daysAhead] ?? `on ${dayName(next.day)}`} at ${next.open}`;
}

const EARTH_RADIUS_KM = 6371.0088;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;

/** In a straight line, over the Earth's surface. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const narrowing = Math.cos(radians(from.latitude)) * Math.cos(radians(to.latitude));
  const arc =
    haversine(to.latitude - from.latitude) + narrowing * haversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(arc)));
}

/** Reads "51.4545, -2.5879", as a map app copies it. */
export function readCoordinates(text: string): Coordinates | null {
  const found = /^\(?(-?\d+(?:\.\d+)?)(?:, *| +)(-?\d+(?:\.\d+)?)\)?$/.exec(text.trim());
  if (!found) return null;
  const [latitude, longitude] = [Number(found[1]), Number(found[2])];
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : null;
}
