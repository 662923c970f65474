import type { LoyaltyBalance } from "@tillhouse/core/loyalty/types";
import type { StampCard } from "@tillhouse/core/venue/types";

/** "4 of 5 stamps · 212 points" */
export function accountSummary({ stamps, points }: LoyaltyBalance, card: StampCard | null): string {
  const earned = `${points} ${points === 1 ? "point" : "points"}`;
  return card ? `${stamps} of ${card.stampsNeeded} stamps · ${earned}` : earned;
}
