import { vatWithin, type Pence } from "../money/rounding";
import type { Product } from "./types";

/** (net − cost) ÷ net × 100, to one decimal; `null` when nothing is charged. */
export function grossProfitPercent(net: Pence, cost: Pence): number | null {
  return net === 0 ? null : Math.round(((net - cost) * 1000) / net) / 10 + 0;
}

/** `null` too where the cost is not entered, which must not read as 100%. */
export function grossProfitOf({
  price,
  costPrice,
  vatRate,
}: Pick<Product, "price" | "costPrice" | "vatRate">): number | null {
  return costPrice === null
    ? null
    : grossProfitPercent(price - vatWithin(price, vatRate), costPrice);
}

/** "68.3%", or a dash. */
export const formatGrossProfit = (percent: number | null): string =>
  percent === null ? "–" : `${percent.toFixed(1).replace("-", "−")}%`;
