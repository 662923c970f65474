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
