import { describe, expect, it } from "vitest";
import { nextAt, percentThrough, timelineSpan } from "../src/bookings/diary";
import { startsOn } from "../src/bookings/slots";
import { bestTable, freeTables } from "../src/bookings/tables";
import { wallClock } from "../src/time/venueTime";

const venueOpen = (day: number, open: string, close: string, timezone = "Europe/London") => ({
  timezone,
  dayCutOff: "05:00",
  openingHours: [{ day, open, close }],
});
const JULY = Date.parse("2026-07-01T00:00:00Z");
const times = (venue, date, minutes, now = JULY) =>
  startsOn(venue, date, minutes, now).map((at) => wallClock(at, venue.timezone).time);

describe("the times offered on the web", () => {
  it("run from opening, and end by closing", () => {
    const monday = venueOpen(1, "18:00", "21:00");
    expect(times(monday, "2026-07-06", 120)).toEqual(["18:00", "18:30", "19:00"]);
    expect(times(monday, "2026-07-06", 240)).toEqual(["18:00"]);
    expect(times(monday, "2026-07-07", 120)).toEqual([]);
  });

  it("need half an hour's notice, and stop six months ahead", () => {
    const monday = venueOpen(1, "18:00", "21:00");
    const at = (time) => Date.parse(`2026-07-06T${time}+01:00`);
    expect(times(monday, "2026-07-06", 120, at("18:00:00"))).toEqual(["18:30", "19:00"]);
    expect(times(monday, "2026-07-06", 120, at("18:00:01"))).toEqual(["19:00"]);
    expect(times(monday, "2027-01-04", 120)).toEqual([]);
  });

  it("go past midnight, and count real hours on the night the clocks go back", () => {
    const late = venueOpen(6, "23:30", "02:00");
    expect(times(late, "2026-07-11", 120)).toEqual(["23:30", "00:00"]);
    expect(times(late, "2026-10-24", 120)).toEqual(["23:30", "00:00", "00:30", "01:00"]);
  });
});

const dinner = { start: "2026-07-06T18:00:00.000Z", durationMin: 120, tableIds: ["four"] };

it("gives a party the smallest free table that seats it", () => {
  const tables = Object.entries({ eight: 8, four: 4, two: 2, retired: 6 }).map(([id, seats]) => ({
    id,
    seats,
    active: id !== "retired",
  }));
  expect(bestTable(freeTables(tables, [], dinner), 3).id).toBe("four");
  expect(bestTable(freeTables(tables, [dinner], dinner), 3).id).toBe("eight");
  expect(bestTable(freeTables(tables, [], dinner), 9)).toBeUndefined();
});

it("shows a table as booked from three hours before until the booking would have ended", () => {
  const due = (time, status = "confirmed") =>
    nextAt([{ ...dinner, status }], "four", Date.parse(`2026-07-06T${time}Z`)) !== undefined;
  expect(["15:00", "15:01", "19:59", "20:00"].map((time) => due(time))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(due("18:00", "cancelled")).toBe(false);
});

it("widens the timeline to whole local hours around a booking made outside opening times", () => {
  const venue = venueOpen(1, "12:30", "22:00", "Asia/Kolkata");
  const span = timelineSpan(venue, "2026-07-06", [dinner]);
  expect(span).toEqual({ start: "2026-07-06T06:30:00.000Z", durationMin: 14 * 60 });
  expect(percentThrough(span, Date.parse("2026-07-06T13:30:00Z"))).toBe(50);
});
