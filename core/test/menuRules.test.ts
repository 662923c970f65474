import { describe, expect, test } from "vitest";
import { repriced } from "../src/menu/bulkPrice";
import { describePromotion } from "../src/menu/describePromotion";
import { formatGrossProfit, grossProfitOf } from "../src/menu/grossProfit";
import { readAllergens } from "../src/menu/readAllergens";

describe("gross profit", () => {
  test.each([
    [600, 150, 20, "70.0%"],
    [560, 148, 20, "68.3%"],
    [450, 150, 0, "66.7%"],
    [120, 150, 20, "−50.0%"],
    [600, 0, 20, "100.0%"],
    [600, null, 20, "–"],
    [0, 150, 20, "–"],
  ])("price %i, cost %s at %i%% VAT is %s", (price, costPrice, vatRate, shown) => {
    expect(formatGrossProfit(grossProfitOf({ price, costPrice, vatRate }))).toBe(shown);
  });
});

describe("a bulk price change", () => {
  const drinks = [
    { name: "Pilsner", price: 590 },
    { name: "Soda", price: 49 },
  ];

  test.each([
    [{ percent: 5 }, [620, 51]],
    [{ percent: -5 }, [560, 47]],
    [{ percent: -100 }, [0, 0]],
    [{ amount: 20 }, [610, 69]],
    [{ amount: -49 }, [541, 0]],
  ])("%j gives %j", (change, prices) => {
    expect(repriced(drinks, change).map(({ price }) => price)).toEqual(prices);
  });

  test("is refused whole, naming the product, if one price would be impossible", () => {
    expect(() => repriced(drinks, { amount: -50 })).toThrow("Soda below zero");
    expect(() => repriced(drinks, { amount: 99_999_500 })).toThrow("Pilsner over the limit");
    expect(() => repriced(drinks, { percent: -101 })).toThrow("100% at most");
  });
});

describe("a promotion reads back", () => {
  const always = { days: [], startTime: null, endTime: null, startDate: null, endDate: null };
  const base = {
    ...always,
    type: "percent_off" as const,
    productIds: ["a"],
    value: 20,
    buyQty: null,
  };
  const evening = { startTime: "17:00", endTime: "19:00" };

  test.each<[Partial<Parameters<typeof describePromotion>[0]>, string]>([
    [
      { type: "happy_hour", productIds: [..."abcdef"], days: [1], ...evening },
      "20% off 6 products, Mon 17:00–19:00",
    ],
    [{ days: [5, 1, 2, 3, 0] }, "20% off Pilsner, Mon–Wed, Fri, Sun"],
    [
      { days: [0, 1, 2, 3, 4, 5, 6], endDate: "2027-01-31" },
      "20% off Pilsner, every day, until 31 Jan 2027",
    ],
    [
      { startDate: "2027-03-17", endDate: "2027-03-17", ...evening },
      "20% off Pilsner, 17 Mar 2027 17:00–19:00",
    ],
    [{ type: "amount_off", value: 150, days: [6, 0] }, "£1.50 off Pilsner, Sat, Sun"],
    [{ type: "multibuy", buyQty: 2, value: 1000 }, "2 for £10 on Pilsner, every day"],
    [{ type: "multibuy", buyQty: 3, value: null }, "3 for the price of 2 on Pilsner, every day"],
  ])("%j", (terms, sentence) => {
    expect(describePromotion({ ...base, ...terms }, "GBP", () => "Pilsner")).toBe(sentence);
  });
});

describe("allergens as people write them", () => {
  test.each([
    ["Milk, EGG and gluten (wheat)", ["gluten", "eggs", "milk"]],
    ["Contains: soy; tree nuts / Sulphur Dioxide.", ["nuts", "soya", "sulphites"]],
    ["dairy peanut", ["milk", "peanuts"]],
    ["None", []],
    ["", null],
    ["n/a", null],
    [",", null],
  ])("%j is %j", (text, allergens) => {
    expect(readAllergens(text)).toEqual({ value: allergens });
  });

  test.each(["shellfish", "gluten free", "no nuts", "may contain nuts", "milk, kiwi"])(
    "%j is refused",
    (text) => expect(readAllergens(text).why).toContain("14 allergens"),
  );
});
