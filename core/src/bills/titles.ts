import type { Bill } from "./types";

/** For records and messages, where one sale has to be told from another. */
export const billTitle = (bill: Bill): string => bill.name || `Sale ${bill.number}`;

/** For the sale in hand, whose number staff have no need of. */
export const saleTitle = ({ kind, name }: Pick<Bill, "kind" | "name">): string =>
  name || (kind === "counter" ? "Counter sale" : "Tab");
