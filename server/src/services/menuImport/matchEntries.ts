import { groupBy } from "@tillhouse/core/collections";
import type { RowNote } from "@tillhouse/core/menu/importReport";
import type { Category, Product } from "@tillhouse/core/menu/types";
import { nameKey, type Entry } from "./readEntries";

export interface Matches {
  /** Each entry with the product that it describes, if the menu has it. */
  pairs: [Entry, Product | undefined][];
  problems: RowNote[];
}

/**
 * A row is the product of the same name and category. Failing that, it is the only product of its
 * name, so that moving a product to another category does not make a second one on the next import.
 */
export function matchEntries(
  entries: Entry[],
  products: readonly Product[],
  categories: readonly Category[],
): Matches {
  const categoryKeys = new Map(categories.map(({ id, name }) => [id, nameKey(name)]));
  const productsByName = groupBy(products, ({ name }) => nameKey(name));
  const matches: Matches = { pairs: [], problems: [] };

  for (const [name, rows] of groupBy(entries, (entry) => nameKey(entry.name))) {
    const unclaimed = new Set(productsByName.get(name));
    const byCategory = groupBy(unclaimed, ({ categoryId }) => categoryKeys.get(categoryId));
    const unmatched = rows.filter((entry) => {
      const alike = byCategory.get(nameKey(entry.category));
      const product = alike?.find(({ active }) => active) ?? alike?.[0];
      if (product && unclaimed.delete(product)) matches.pairs.push([entry, product]);
      return !product;
    });

    const onSale = [...unclaimed].filter(({ active }) => active);
    const candidates = onSale.length > 0 ? onSale : [...unclaimed].slice(0, 1);
    for (const entry of unmatched) {
      if (onSale.length === 0 || (candidates.length === 1 && unmatched.length === 1)) {
        matches.pairs.push([entry, candidates.pop()]);
      } else {
        const message = `“${entry.name}” is in more than one category, and this row could be any of them. Give its category as the menu has it.`;
        matches.problems.push({ row: entry.row, message });
      }
    }
  }
  matches.pairs.sort(([a], [b]) => a.row - b.row);
  return matches;
}
