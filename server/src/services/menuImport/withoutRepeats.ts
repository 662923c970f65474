import { groupBy } from "@tillhouse/core/collections";
import { nameKey, quoted, type Entries, type Entry, type StatedFields } from "./readEntries";

const DIFFERENCES: [keyof StatedFields, string][] = [
  ["openPrice", "price"],
  ["price", "price"],
  ["costPrice", "cost"],
  ["vatRate", "VAT rate"],
  ["allergens", "list of allergens"],
];

/** The first thing that two of the rows both state, and differently. */
function disagreement(rows: Entry[]): { about: string; one: Entry; other: Entry } | undefined {
  for (const [field, about] of DIFFERENCES) {
    const [one, ...rest] = rows.filter(({ stated }) => stated[field] !== undefined);
    const other = rest.find(({ stated }) => String(stated[field]) !== String(one?.stated[field]));
    if (one && other) return { about, one, other };
  }
  return undefined;
}

/** Rows that repeat a product count once. If they disagree, there is no telling which is right. */
export function withoutRepeats({ entries, problems, skipped }: Entries): Entries {
  const found: Entries = { entries: [], problems: [...problems], skipped: [...skipped] };
  const sameProduct = groupBy(
    entries,
    ({ name, category }) => `${nameKey(category)}\n${nameKey(name)}`,
  );
  for (const rows of sameProduct.values()) {
    const [first, ...repeats] = rows;
    const dispute = repeats.length > 0 && disagreement(rows);
    if (dispute) {
      const why = `has one ${dispute.about} on row ${dispute.one.row} and another on row ${dispute.other.row}. Keep one, or rename one.`;
      for (const { row, name } of rows)
        found.problems.push({ row, message: `${quoted(name)} ${why}` });
      continue;
    }
    const stated = { ...first.stated };
    for (const repeat of repeats) {
      Object.assign(stated, repeat.stated);
      found.skipped.push({
        row: repeat.row,
        message: `${quoted(repeat.name)} repeats row ${first.row}.`,
      });
    }
    found.entries.push({ ...first, stated });
  }
  return found;
}
