import { clamp } from "../clamp";
import type { Table } from "../venue/types";

export interface Size {
  width: number;
  height: number;
}

export interface PlacedTable extends Size {
  table: Table;
  left: number;
  top: number;
}

const [SMALLEST, LARGEST] = [48, 96];
const AISLE = 10;

/** How many times wider than deep a table is drawn. */
const stretchOf = ({ seats }: Table): number => (seats <= 2 ? 1 : seats <= 4 ? 1.3 : 1.7);

/** Draws tables as large as they can be without touching, and wholly inside the plan. */
export function placeTables(tables: readonly Table[], plan: Size): PlacedTable[] {
  let room = LARGEST;
  tables.forEach((a, index) => {
    for (const b of tables.slice(index + 1)) {
      const across = (Math.abs(a.x - b.x) / 100) * plan.width - AISLE;
      const down = (Math.abs(a.y - b.y) / 100) * plan.height - AISLE;
      room = Math.min(room, Math.max((2 * across) / (stretchOf(a) + stretchOf(b)), down));
    }
  });
  const height = Math.floor(Math.max(SMALLEST, room));
  return tables.map((table) => {
    const width = Math.floor(height * stretchOf(table));
    return {
      table,
      width,
      height,
      left: clamp((table.x / 100) * plan.width - width / 2, 0, plan.width - width),
      top: clamp((table.y / 100) * plan.height - height / 2, 0, plan.height - height),
    };
  });
}
