import { LIMITS } from "../limits";
import type { Pence } from "./rounding";

export type DecimalMark = "." | ",";

/** A value read from text, or why it could not be. `why` completes a sentence about the text. */
export type Reading<T> = { value: T; why?: undefined } | { value?: undefined; why: string };

const LONGEST_NUMBER = 40;
const CURRENCY = String.raw`(?:[A-Z]{0,2}[$£€¥₹₺₽₩₪฿]|GBP|EUR|USD|AUD|CAD|NZD|CHF|SEK|NOK|DKK|PLN|ZAR|kr\.?|zł)`;
const CURRENCY_AT_EITHER_END = new RegExp(`^([-+(]?)\\s*${CURRENCY}|${CURRENCY}$`, "i");

const NUMBER_FORMS: Record<DecimalMark, RegExp> = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d*))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

function numberUnder(mark: DecimalMark, digits: string): number | undefined {
  const match = /\d/.test(digits) && NUMBER_FORMS[mark].exec(digits);
  return match ? Number(`0${match[1]?.replace(/\D/g, "")}.${match[2] ?? ""}0`) : undefined;
}

/**
 * A number written with either decimal mark, and perhaps with its thousands grouped.
 * "1,250" reads two ways, so it is refused unless `mark` settles it.
 */
export function readNumber(text: string, mark?: DecimalMark): Reading<number> {
  const signed = text
    .trim()
    .replace(/^[−–]/, "-")
    .replace(/^\((.*)\)$/, "-$1");
  const digits = signed.replace(/^[-+]/, "").trim();
  if (digits.length > LONGEST_NUMBER) return { why: "is not a number" };
  const [point, comma] = [numberUnder(".", digits), numberUnder(",", digits)];
  if (point !== undefined && comma !== undefined && point !== comma && !mark) {
    return { why: `could mean ${point} or ${comma}` };
  }
  const size = mark === "," ? (comma ?? point) : (point ?? comma);
  if (size === undefined) return { why: "is not a number" };
  return { value: signed.startsWith("-") && size > 0 ? -size : size };
}

const withoutCurrency = (text: string): string =>
  text.trim().replace(/^[−–]/, "-").replace(CURRENCY_AT_EITHER_END, "$1");

/** The decimal mark that an amount shows beyond doubt, as "4,50" does and "1,250" does not. */
export const decimalMarkOf = (text: string): DecimalMark | undefined =>
  /([.,])\d{1,2}\s*$/.exec(withoutCurrency(text))?.[1] as DecimalMark | undefined;

/** An amount as people write it: "4.50", "£4.50", "4,50 €", "1,250.00", "50p", "-0.50". */
export function readMoney(text: string, mark?: DecimalMark): Reading<Pence> {
  const inPence = /^\s*(\d{1,3})\s?p\s*$/i.exec(text);
  if (inPence) return { value: Number(inPence[1]) };
  const { value, why } = readNumber(withoutCurrency(text), mark);
  if (value === undefined) {
    return { why: why === "is not a number" ? "is not one amount, such as 4.50" : why };
  }
  const pence = Math.round(value * 100);
  if (Math.abs(pence) > LIMITS.amount) return { why: "is over the limit of 1,000,000" };
  // The tolerance admits a spreadsheet's 1.9500000000000002.
  if (Math.abs(value * 100 - pence) > 1e-4) return { why: "has more than two decimal places" };
  return { value: pence };
}

/** Pence, negative where the text is; `null` when it is empty or not plainly one amount. */
export const parseMoney = (text: string): Pence | null => readMoney(text).value ?? null;
