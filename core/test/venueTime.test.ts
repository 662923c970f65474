import { expect, test } from "vitest";
import { isRunning } from "../src/pricing/schedule";
import { businessDate, formatMinutes, instantAt } from "../src/time/venueTime";

const LONDON = "Europe/London";

test.each([
  ["2026-01-10T04:59:59Z", "05:00", "2026-01-09"],
  ["2026-01-10T05:00:00Z", "05:00", "2026-01-10"],
  ["2026-03-29T03:59:59Z", "05:00", "2026-03-28"],
  ["2026-03-29T04:00:00Z", "05:00", "2026-03-29"],
  ["2026-10-25T04:59:59Z", "05:00", "2026-10-24"],
  ["2026-10-25T05:00:00Z", "05:00", "2026-10-25"],
  ["2026-10-25T00:15:00Z", "01:30", "2026-10-24"],
  ["2026-10-25T01:15:00Z", "01:30", "2026-10-25"],
  ["2026-07-06T23:00:00Z", "00:00", "2026-07-07"],
])("%s with a %s cut-off is on %s", (at, dayCutOff, date) => {
  expect(businessDate(at, { timezone: LONDON, dayCutOff })).toBe(date);
});

test("a time that happens twice is the first, and a skipped one comes just after", () => {
  expect(instantAt("2026-10-25", "01:30", LONDON)).toBe("2026-10-25T00:30:00.000Z");
  expect(instantAt("2026-03-29", "01:30", LONDON)).toBe("2026-03-29T01:30:00.000Z");
  expect(instantAt("2026-07-06", "19:00", "Pacific/Auckland")).toBe("2026-07-06T07:00:00.000Z");
});

test("a window past midnight keeps the date on which it starts", () => {
  const night = "2026-01-09";
  const late = { days: [], startTime: "22:00", endTime: "02:00", startDate: night, endDate: night };
  const runs = (at) => isRunning(late, at, LONDON);
  expect(runs("2026-01-09T01:00:00Z")).toBe(false);
  expect(runs("2026-01-09T22:00:00Z")).toBe(true);
  expect(runs("2026-01-10T01:59:59Z")).toBe(true);
  expect(runs("2026-01-10T02:00:00Z")).toBe(false);
  expect(runs("2026-01-10T22:00:00Z")).toBe(false);
});

test("ages read in minutes, then hours", () => {
  expect([59, 60, 185].map(formatMinutes)).toEqual(["59 min", "1 h 00", "3 h 05"]);
});
