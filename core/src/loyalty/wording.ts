import type { LoyaltyBalance } from "./types";

export const pointsInWords = (points: number): string =>
  `${points} ${points === 1 ? "point" : "points"}`;

/** "4 of 5 stamps · 212 points". `stampsNeeded` is `null` where there is no stamp card. */
export const balanceInWords = (balance: LoyaltyBalance, stampsNeeded: number | null): string =>
  (stampsNeeded === null ? "" : `${balance.stamps} of ${stampsNeeded} stamps · `) +
  pointsInWords(balance.points);
