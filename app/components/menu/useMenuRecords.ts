import { inMenuOrder } from "@tillhouse/core/drafts/menuPages";
import type { Category, Product } from "@tillhouse/core/menu/types";
import type { SearchChoice } from "@/components/form/fields";
import { useCopy } from "@/sync/copy";

/** In the till's order, with the retired ones last. */
export function useCategories(): Category[] {
  const categories = useCopy((copy) => copy.category);
  return Object.values(categories).sort((a, b) => +b.active - +a.active || inMenuOrder(a, b));
}

/** In the till's order, category by category, retired ones too. */
export function useProducts(): Product[] {
  const categories = useCopy((copy) => copy.category);
  const products = useCopy((copy) => copy.product);
  const placeOf = ({ categoryId }: Product): number => categories[categoryId]?.sort ?? 0;
  return Object.values(products).sort((a, b) => placeOf(a) - placeOf(b) || inMenuOrder(a, b));
}

/** What is on sale, and any retired product that is already chosen, so that it can be unticked. */
export function useProductChoices(chosen: readonly string[] = []): SearchChoice[] {
  const categories = useCopy((copy) => copy.category);
  const kept = new Set(chosen);
  return useProducts()
    .filter(({ id, active }) => active || kept.has(id))
    .map(({ id, name, categoryId, active }) => ({
      value: id,
      label: name,
      detail: active ? categories[categoryId]?.name : "Retired",
    }));
}
