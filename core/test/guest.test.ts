import { expect, it } from "vitest";
import { addToBasket, BASKET_LIMITS } from "../src/guest/basket";
import { distanceKm, openingAt, readCoordinates } from "../src/guest/ordering";
import { tableSheet } from "../src/guest/tableSheet";

it("measures distance over the Earth's surface, across the date line too", () => {
  const at = (latitude, longitude) => ({ latitude, longitude });
  expect(distanceKm(at(51.5074, -0.1278), at(48.8566, 2.3522))).toBeCloseTo(343.56, 1);
  expect(distanceKm(at(0, 179.5), at(0, -179.5))).toBeCloseTo(111.2, 1);
  expect(distanceKm(at(51, -2), at(51, -2))).toBe(0);
});

it("reads coordinates as maps copy them, and nothing doubtful", () => {
  for (const text of ["51.45, -2.58", " 51.45 -2.58 ", "(51.45,-2.58)"])
    expect(readCoordinates(text)).toEqual({ latitude: 51.45, longitude: -2.58 });
  for (const text of ["", "51.45", "91, 0", "0, 181", "51,45, -2,58", "BS1 4DJ"])
    expect(readCoordinates(text)).toBeNull();
});

it.each([
  ["2026-07-09T12:00Z", false, "tomorrow at 17:00"],
  ["2026-07-10T15:59Z", false, "today at 17:00"],
  ["2026-07-10T16:00Z", true, null],
  ["2026-07-10T23:59Z", true, null],
  ["2026-07-11T00:00Z", false, "on Friday at 17:00"],
])("knows whether Friday's 17:00 to 01:00 in London covers %s", (at, open, opensNext) => {
  const openingHours = [{ day: 5, open: "17:00", close: "01:00" }];
  expect(openingAt({ timezone: "Europe/London", openingHours }, Date.parse(at))).toEqual({
    open,
    opensNext,
  });
});

it("joins basket lines only when they are just the same", () => {
  const [a, b] = ["Bacon", "Egg"].map((name) => ({ groupId: "toppings", name }));
  const burger = { productId: "burger", qty: 1, modifiers: [a, b], note: "" };
  const quantities = (added) => addToBasket([burger], { ...burger, ...added }).map((l) => l.qty);
  expect(quantities({ modifiers: [b, a] })).toEqual([2]);
  expect(quantities({ modifiers: [a] })).toEqual([1, 1]);
  expect(quantities({ note: "No onion" })).toEqual([1, 1]);
  expect(quantities({ qty: BASKET_LIMITS.qty })).toEqual([BASKET_LIMITS.qty]);
});

it("prints names on table cards as text", () => {
  const sheet = tableSheet("<b>Inn", [{ id: "1", label: "<i>", url: "", image: "data:," }]);
  expect(sheet).not.toMatch(/<b>|<i>/);
  expect(sheet).toContain("&#60;b&#62;Inn");
});
