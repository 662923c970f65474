import fc from "fast-check";
import { expect, test } from "vitest";
import { LIMITS } from "../src/limits";
import { formatDecimal, formatMoney } from "../src/money/format";
import { decimalMarkOf, parseMoney, readMoney } from "../src/money/parse";

test.each([
  ["4.50", 450],
  ["£4.50", 450],
  ["4,50", 450],
  ["1,250.00", 125000],
  ["1.250,00 €", 125000],
  ["1\u202f250,00", 125000],
  ["19.99", 1999],
  [" $5 ", 500],
  ["0.5", 50],
  [".5", 50],
  ["4.", 400],
  ["50p", 50],
  ["0.500", 50],
  ["GBP 4.5000", 450],
  ["1.9500000000000002", 195],
  ["-0.50", -50],
  ["£-0.50", -50],
  ["(£0.50)", -50],
  ["-0", 0],
  ["1,000,000", LIMITS.amount],
])("%s is %i pence", (text, pence) => {
  expect(parseMoney(text)).toBe(pence);
});

test.each(["", ".", "£", "abc", "$6/$7", "4.5.0", "4 50", "1e3", "0.125", "1000000.01", "4-5"])(
  "%j is not an amount",
  (text) => expect(parseMoney(text)).toBeNull(),
);

test("three digits after a lone mark are refused unless the decimal mark is known", () => {
  expect(readMoney("1,250")).toEqual({ why: "could mean 1250 or 1.25" });
  expect(readMoney("1,250", ".")).toEqual({ value: 125000 });
  expect(readMoney("1,250", ",")).toEqual({ value: 125 });
  expect(["4,50 €", "1,250.00", "1,250"].map(decimalMarkOf)).toEqual([",", ".", undefined]);
});

test("whatever is shown can be typed back", () => {
  const amounts = fc.integer({ min: -LIMITS.amount, max: LIMITS.amount });
  fc.assert(
    fc.property(amounts, fc.constantFrom("GBP", "EUR", "USD"), (amount, currency) => {
      expect(parseMoney(formatMoney(amount, currency))).toBe(amount);
      expect(parseMoney(formatDecimal(amount).replace(".", ","))).toBe(amount);
    }),
    { seed: 1 },
  );
});
