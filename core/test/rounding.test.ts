import fc from "fast-check";
import { expect, test } from "vitest";
import { likelyTenders } from "../src/money/cash";
import { formatMoney, formatMoneyShort } from "../src/money/format";
import { equalShares, percentOf, spread, vatWithin } from "../src/money/rounding";
import { roundQuantity } from "../src/quantity";

const sum = (amounts) => amounts.reduce((a, b) => a + b, 0);

test("halves round up, where floating point would round them down", () => {
  expect(vatWithin(495, 20)).toBe(83);
  expect(vatWithin(1485, 20)).toBe(248);
  expect(percentOf(1500, 2.3)).toBe(35);
  expect(percentOf(4, 12.5)).toBe(1);
  expect(percentOf(3, 12.5)).toBe(0);
});

test("leftover pence go to the largest remainders, the earliest on a tie", () => {
  expect(spread(149, [495, 495, 495])).toEqual([50, 50, 49]);
  expect(spread(10, [1, 2, 4])).toEqual([1, 3, 6]);
});

test("a spread is exact at the largest amounts", () => {
  expect(spread(99_999_999, [99_999_999_999, 1])).toEqual([99_999_999, 0]);
});

test("shares add up and none is negative", () => {
  const amounts = fc.nat(100_000_000);
  fc.assert(
    fc.property(amounts, fc.array(amounts, { minLength: 1, maxLength: 20 }), (amount, weights) => {
      for (const shares of [spread(amount, weights), equalShares(amount, weights.length)]) {
        expect(sum(shares)).toBe(amount);
        expect(Math.min(...shares)).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1 },
  );
});

test("likely tenders are round sums above what is due", () => {
  expect(likelyTenders(2320)).toEqual([2500, 3000, 4000]);
  expect(likelyTenders(2807)).toEqual([3000, 4000, 5000]);
  expect(likelyTenders(500)).toEqual([1000, 2000, 5000]);
  expect(likelyTenders(1500)).toEqual([2000, 3000, 5000]);
  expect(likelyTenders(5940)).toEqual([6000, 7000, 10_000]);
});

test("money reads as staff say it", () => {
  expect(formatMoney(125_000, "GBP")).toBe("£1,250.00");
  expect(formatMoney(-336, "EUR")).toBe("−€3.36");
  expect(formatMoneyShort(2000, "GBP")).toBe("£20");
});

test("stock is counted in exact decimals", () => {
  expect(roundQuantity(1 - 6 * 0.2)).toBe(-0.2);
  expect(roundQuantity(0.3 - 3 * 0.1)).toBe(0);
});
