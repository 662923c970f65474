import { type ById, cachedPerObject } from "../collections";
import type { Table } from "./types";

/** "Table 4", but "Snug" for a table that has a name. */
export const tableName = (label: string): string =>
  /^\p{L}?\d/u.test(label) ? `Table ${label}` : label;

const labels = new Intl.Collator("en-GB", { numeric: true });

/** 2 comes before 10. */
export const byLabel = (a: Table, b: Table): number => labels.compare(a.label, b.label);

/** Only those in use. */
export const tablesInOrder = cachedPerObject((tables: ById<Table>): Table[] =>
  Object.values(tables)
    .filter(({ active }) => active)
    .sort(byLabel),
);
