import type { Pence } from "./rounding";

const formats = new Map<string, Intl.NumberFormat>();

/** "£4.50", with a true minus sign when negative. */
export function formatMoney(amount: Pence, currency: string): string {
  let format = formats.get(currency);
  if (!format) {
    format = new Intl.NumberFormat("en-GB", {
      style: "currency",
      currency,
      currencyDisplay: "narrowSymbol",
      minimumFractionDigits: 2,
    });
    formats.set(currency, format);
  }
  return `${amount < 0 ? "−" : ""}${format.format(Math.abs(amount) / 100)}`;
}

/** As `formatMoney`, but "£20" for a round amount. */
export const formatMoneyShort = (amount: Pence, currency: string): string =>
  formatMoney(amount, currency).replace(/\.00$/, "");

/** "4.50": for a text field or a spreadsheet cell. */
export const formatDecimal = (amount: Pence): string => (amount / 100).toFixed(2);
