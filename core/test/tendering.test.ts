import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { NO_TIP, planCard, planCash } from "../src/money/tendering";

describe("cash", () => {
  it.each([
    ["exact", 0, NO_TIP, { handed: 2807, amount: 2807, tip: 0, change: 0, stillToPay: 0 }],
    ["a penny short", 2806, NO_TIP, { amount: 2806, change: 0, stillToPay: 1 }],
    ["a note", 3000, NO_TIP, { amount: 2807, change: 193, stillToPay: 0 }],
    ["exact with a tip", 0, { percent: 10 }, { handed: 3088, tip: 281, change: 0 }],
    ["a note with a tip", 4000, { amount: 200 }, { amount: 2807, tip: 200, change: 993 }],
    ["less than the tip", 100, { amount: 200 }, { amount: 0, change: 0, stillToPay: 2807 }],
  ])("%s", (_name, typed, tip, plan) => {
    expect(planCash(2807, typed, tip)).toMatchObject(plan);
  });
});

describe("card", () => {
  it.each([
    ["all of it", 0, NO_TIP, { handed: 2807, amount: 2807, tip: 0 }],
    ["a part, tipped on that part", 1000, { percent: 10 }, { handed: 1100, stillToPay: 1807 }],
    ["a round sum above the bill", 3000, { percent: 10 }, { handed: 3000, amount: 2807, tip: 193 }],
  ])("%s", (_name, typed, tip, plan) => {
    expect(planCard(2807, typed, tip)).toMatchObject(plan);
  });
});

it("accounts for every penny handed over", () => {
  const pence = fc.nat(100_000);
  const tips = fc.oneof(fc.record({ amount: pence }), fc.record({ percent: fc.nat(25) }));
  const addsUp = fc.property(pence, pence, tips, fc.boolean(), (left, typed, choice, cash) => {
    const plan = (cash ? planCash : planCard)(left, typed, choice);
    expect(plan.amount + plan.stillToPay).toBe(left);
    if (plan.amount > 0) expect(plan.amount + plan.tip + plan.change).toBe(plan.handed);
  });
  fc.assert(addsUp, { seed: 4 });
});
