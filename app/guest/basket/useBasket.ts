import { addToBasket, BASKET_LIMITS, type BasketLine } from "@tillhouse/core/guest/basket";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { showToast } from "@/components/common/toast";
import { VENUE_ID } from "../browser";

type BasketName = "order" | "preorder";

const useBaskets = create<Record<BasketName, BasketLine[]>>()(
  persist((): Record<BasketName, BasketLine[]> => ({ order: [], preorder: [] }), {
    name: `baskets:${VENUE_ID}`,
  }),
);

export interface Basket {
  lines: BasketLine[];
  add(line: BasketLine): void;
  /** A quantity of 0 removes it. */
  change(line: BasketLine, change: Partial<Pick<BasketLine, "qty" | "note">>): void;
  clear(): void;
}

function edit(name: BasketName, change: (lines: BasketLine[]) => BasketLine[]): void {
  const lines = change(useBaskets.getState()[name]).filter(({ qty }) => qty > 0);
  if (lines.length <= BASKET_LIMITS.lines) useBaskets.setState({ [name]: lines });
  else showToast(`A basket holds up to ${BASKET_LIMITS.lines} different items.`, { tone: "bad" });
}

export const emptyBasket = (name: BasketName): void => edit(name, () => []);

/** It is kept in the browser, so it survives a reload. */
export function useBasket(name: BasketName): Basket {
  return {
    lines: useBaskets((baskets) => baskets[name]),
    add: (line) => edit(name, (lines) => addToBasket(lines, line)),
    change: (line, change) =>
      edit(name, (lines) => lines.map((each) => (each === line ? { ...each, ...change } : each))),
    clear: () => emptyBasket(name),
  };
}
