import { DAY_MS, MINUTE_MS } from "./durations";

import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

/** ISO 8601 in UTC with milliseconds, so that instants compare as text. */
export type Instant = string;
/** YYYY-MM-DD */
export type CalendarDate = string;
/** HH:mm */
export type TimeOfDay = string;

export interface WallClock {
  date: CalendarDate;
  time: TimeOfDay;
}

export interface TradingDay {
  timezone: string;
  dayCutOff: TimeOfDay;
}

export const toInstant = (moment: number | string): Instant => new Date(moment).toISOString();

// dayjs.tz is slow and miscounts across clock changes, so the zone comes from Intl.
const zones = new Map<string, { format: Intl.DateTimeFormat; minute: number; clock?: WallClock }>();

export function wallClock(at: Instant | number, timeZone: string): WallClock {
  let zone = zones.get(timeZone);
  if (!zone) {
    const format = new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    zone = { format, minute: 0 };
    zones.set(timeZone, zone);
  }
  const minute = Math.floor(new Date(at).getTime() / MINUTE_MS);
  if (!zone.clock || zone.minute !== minute) {
    const parts = zone.format.formatToParts(minute * MINUTE_MS);
    const part = (type: string): string => parts.find((each) => each.type === type)?.value ?? "";
    zone.minute = minute;
    zone.clock = {
      date: `${part("year").padStart(4, "0")}-${part("month")}-${part("day")}`,
      time: `${part("hour")}:${part("minute")}`,
    };
  }
  return zone.clock;
}

/** The instant a venue's clocks show this time: the first of two, or just after a skipped hour. */
export function instantAt(date: CalendarDate, time: TimeOfDay, timeZone: string): Instant {
  const asUtc = (clock: WallClock): number => Date.parse(`${clock.date}T${clock.time}:00Z`);
  const wanted = asUtc({ date, time });
  const underOffsetAt = (moment: number): number =>
    wanted - (asUtc(wallClock(moment, timeZone)) - moment);
  const candidates = [underOffsetAt(wanted - DAY_MS), underOffsetAt(wanted + DAY_MS)];
  const exact = candidates.find((moment) => asUtc(wallClock(moment, timeZone)) === wanted);
  return toInstant(exact ?? Math.max(...candidates));
}

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  dayjs.utc(date).add(days, "day").format("YYYY-MM-DD");

/** 0 is Sunday. */
export const weekdayOf = (date: CalendarDate): number => dayjs.utc(date).day();

export const formatDate = (date: CalendarDate, pattern = "ddd D MMM YYYY"): string =>
  dayjs.utc(date).format(pattern);

/** "Fri 3 Jul 2026, 23:40", on the venue's clocks. */
export function formatInstant(at: Instant, timeZone: string, datePattern?: string): string {
  const { date, time } = wallClock(at, timeZone);
  return `${formatDate(date, datePattern)}, ${time}`;
}

export function businessDate(at: Instant | number, venue: TradingDay): CalendarDate {
  const { date, time } = wallClock(at, venue.timezone);
  if (time >= venue.dayCutOff) return date;
  // When clocks go back, the hour before the cut-off can come round again after the day has begun.
  return toInstant(at) >= businessDayStart(date, venue) ? date : addDays(date, -1);
}

export const businessDayStart = (date: CalendarDate, venue: TradingDay): Instant =>
  instantAt(date, venue.dayCutOff, venue.timezone);

export const minutesSince = (at: Instant, now: number): number =>
  Math.max(0, Math.floor((now - Date.parse(at)) / MINUTE_MS));

/** "46 min", "1 h 52" */
export const formatMinutes = (minutes: number): string =>
  minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, "0")}`;
