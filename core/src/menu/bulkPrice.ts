import { LIMITS } from "../limits";
import { percentOf, type Pence } from "../money/rounding";
import { invalid } from "../refusal";
import type { Product } from "./types";

/** Negative for a cut. */
export type PriceChange = { percent: number } | { amount: Pence };

const MOST_PERCENT_RISE = 1000;

function changedPrice(price: Pence, change: PriceChange): Pence {
  if ("amount" in change) return price + change.amount;
  return price + Math.sign(change.percent) * percentOf(price, Math.abs(change.percent));
}

/** The products at their new prices. If any one price would be impossible, all are refused. */
export function repriced<P extends Pick<Product, "name" | "price">>(
  products: readonly P[],
  change: PriceChange,
): P[] {
  const field = "amount" in change ? "amount" : "percent";
  if ("percent" in change && !(change.percent >= -100 && change.percent <= MOST_PERCENT_RISE)) {
    throw invalid(field, `Prices can go down by 100% at most, and up by ${MOST_PERCENT_RISE}%.`);
  }
  return products.map((product) => {
    const price = changedPrice(product.price, change);
    if (price < 0) throw invalid(field, `That would take ${product.name} below zero.`);
    if (price > LIMITS.amount)
      throw invalid(field, `That would take ${product.name} over the limit of 1,000,000.`);
    return { ...product, price };
  });
}
