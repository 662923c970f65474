import type { StampCard, Stored } from "../venue/types";

export interface LoyaltyBalance {
  points: number;
  /** Towards the next reward. */
  stamps: number;
  /** Full cards that have not been used yet. */
  rewards: number;
}

export interface Customer extends Stored, LoyaltyBalance {
  name: string;
  /** In international form, however it was typed. */
  phone: string | null;
  email: string | null;
  /** What their QR code holds; short enough to type. */
  code: string;
}

/** The terms that a bill earns under. */
export interface LoyaltyTerms {
  pointsPerPound: number;
  card: Pick<StampCard, "productIds" | "stampsNeeded" | "rewardProductId"> | null;
}

/** What a bill gives one customer, or the difference that a change to it makes. */
export interface Earning {
  points: number;
  stamps: number;
  rewardsUsed: number;
}
