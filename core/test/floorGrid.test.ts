import { expect, it } from "vitest";
import { freeSpot, gridSpots, snapSpot } from "../src/venue/floorGrid";

it.each([0, 1, 12, 13, 100])("gives %i tables a place each, inside the plan", (count) => {
  const spots = gridSpots(count);
  expect(new Set(spots.map(({ x, y }) => `${x},${y}`)).size).toBe(count);
  expect(spots.flatMap(({ x, y }) => [x, y]).filter((at) => at <= 0 || at >= 100)).toEqual([]);
});

it("lines a dropped table up, and keeps it off the walls' far side", () => {
  expect(snapSpot({ x: 51.1, y: 33.9 })).toEqual({ x: 50, y: 35 });
  expect(snapSpot({ x: -20, y: 140 })).toEqual({ x: 0, y: 100 });
});

it("never puts a new table on another", () => {
  const taken = gridSpots(12);
  for (let added = 0; added < 20; added++) {
    const spot = freeSpot(taken);
    const nearest = Math.min(...taken.map(({ x, y }) => Math.hypot(x - spot.x, y - spot.y)));
    expect(nearest).toBeGreaterThanOrEqual(10);
    taken.push(spot);
  }
});
