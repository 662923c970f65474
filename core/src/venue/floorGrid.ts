import { clamp } from "../clamp";
import { range } from "../collections";
import type { Table } from "./types";

export type Spot = Pick<Table, "x" | "y">;

/** Evenly spaced places for that many tables on a floor plan, row by row. */
export function gridSpots(count: number): Spot[] {
  const columns = Math.max(4, Math.ceil(Math.sqrt(count)));
  const rows = Math.max(3, Math.ceil(count / columns));
  return range(count).map((index) => ({
    x: Math.round((((index % columns) + 0.5) / columns) * 100),
    y: Math.round(((Math.floor(index / columns) + 0.5) / rows) * 100),
  }));
}

const STEP = 2.5;

/** Rounds a place on the plan so that tables line up, and keeps it inside the walls. */
export function snapSpot({ x, y }: Spot): Spot {
  const snap = (at: number): number => clamp(Math.round(at / STEP) * STEP, 0, 100);
  return { x: snap(x), y: snap(y) };
}

/** The first place with room around it, or failing that the roomiest, for a new table. */
export function freeSpot(taken: readonly Spot[]): Spot {
  const room = (spot: Spot): number =>
    Math.min(25, ...taken.map(({ x, y }) => Math.hypot(x - spot.x, y - spot.y)));
  return gridSpots(100)
    .map(snapSpot)
    .reduce((best, spot) => (room(spot) > room(best) ? spot : best));
}
