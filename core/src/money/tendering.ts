import { percentOf, type Pence } from "./rounding";

export type TipChoice = { percent: number } | { amount: Pence };

export const NO_TIP: TipChoice = { amount: 0 };

/** What a keypad entry comes to, before any money moves. */
export interface PaymentPlan {
  /** What the guest hands over, or the card is charged. */
  handed: Pence;
  /** What it takes off the bill; nothing means that it cannot be taken. */
  amount: Pence;
  tip: Pence;
  change: Pence;
  stillToPay: Pence;
}

export const tipOn = (amount: Pence, choice: TipChoice): Pence =>
  "percent" in choice ? percentOf(amount, choice.percent) : choice.amount;

/** With nothing typed it is the exact money. Too little pays a part, after the tip. */
export function planCash(left: Pence, typed: Pence, choice: TipChoice): PaymentPlan {
  const tip = tipOn(left, choice);
  const handed = typed || left + tip;
  const amount = Math.max(0, Math.min(left, handed - tip));
  const change = Math.max(0, handed - left - tip);
  return { handed, amount, tip, change, stillToPay: left - amount };
}

/** A card gives no change, so "make it thirty" on a smaller bill leaves a tip. */
export function planCard(left: Pence, typed: Pence, choice: TipChoice): PaymentPlan {
  const amount = Math.min(left, typed || left);
  const tip = typed > left ? typed - left : tipOn(amount, choice);
  return { handed: amount + tip, amount, tip, change: 0, stillToPay: left - amount };
}
