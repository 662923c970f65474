import { formatMoney } from "@tillhouse/core/money/format";
import type { Pence } from "@tillhouse/core/money/rounding";
import { createContext, use } from "react";

/** The venue's currency, provided at the root of the staff and guest apps. */
export const CurrencyContext = createContext("GBP");

export const useCurrency = (): string => use(CurrencyContext);

export type MoneyFormat = (amount: Pence) => string;

export function useMoney(): MoneyFormat {
  const currency = useCurrency();
  return (amount) => formatMoney(amount, currency);
}
