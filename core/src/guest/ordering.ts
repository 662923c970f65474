import { range } from "../collections";
import { addDays, toInstant, wallClock, weekdayOf } from "../time/venueTime";
import { dayName } from "../time/weekdays";
import { openingsOn, type OpeningTimes } from "../venue/openingHours";
import type { Coordinates, Opening } from "./types";

/** From yesterday's, which may run past midnight, to a week ahead. */
function openingsAround(venue: OpeningTimes, at: number): ReturnType<typeof openingsOn> {
  const { date } = wallClock(at, venue.timezone);
  return range(9, -1).flatMap((days) => openingsOn(venue, addDays(date, days)));
}

export function openingAt(venue: OpeningTimes, at: number): Opening {
  const now = toInstant(at);
  const next = openingsAround(venue, at).find(({ closes }) => closes > now);
  if (!next || next.opens <= now) return { open: next !== undefined, opensNext: null };
  const today = wallClock(at, venue.timezone).date;
  const { date, time } = wallClock(next.opens, venue.timezone);
  const soon = { [today]: "today", [addDays(today, 1)]: "tomorrow" };
  return { open: false, opensNext: `${soon[date] ?? `on ${dayName(weekdayOf(date))}`} at ${time}` };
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
