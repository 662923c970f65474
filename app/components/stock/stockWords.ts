import type { StockMovement } from "@tillhouse/core/stock/types";

export const REASON_NAMES: Record<StockMovement["reason"], string> = {
  sale: "Sale",
  goods_in: "Goods in",
  waste: "Wastage",
  count: "Count",
};

export const sayQuantity = (qty: number): string =>
  qty.toLocaleString("en-GB", { maximumFractionDigits: 6 }).replace("-", "−");
