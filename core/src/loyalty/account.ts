import type { StampCard } from "../venue/types";
import type { Earning, LoyaltyBalance } from "./types";

/** A venue runs one stamp card: its newest active one. */
export const currentStampCard = (cards: readonly StampCard[]): StampCard | null =>
  cards
    .filter((card) => card.active)
    .reduce<StampCard | null>(
      (newest, card) => (newest && newest.createdAt > card.createdAt ? newest : card),
      null,
    );

/**
 * A full card becomes a reward and the surplus carries over. Stamps taken back break an unused
 * reward up again; if it has been spent they are owed, so undoing and repaying a sale gains nothing.
 */
export function withEarning(
  balance: LoyaltyBalance,
  change: Earning,
  stampsNeeded: number | null,
): LoyaltyBalance {
  const stamps = balance.stamps + change.stamps;
  const rewards = balance.rewards - change.rewardsUsed;
  const points = balance.points + change.points;
  if (stampsNeeded === null) return { points, stamps, rewards };
  const cards = Math.max(Math.floor(stamps / stampsNeeded), -Math.max(rewards, 0));
  return { points, stamps: stamps - cards * stampsNeeded, rewards: rewards + cards };
}

/** What is owed is kept on the account, but shown as nothing. */
export const shownBalance = ({ points, stamps, rewards }: LoyaltyBalance): LoyaltyBalance => ({
  points: Math.max(points, 0),
  stamps: Math.max(stamps, 0),
  rewards: Math.max(rewards, 0),
});
