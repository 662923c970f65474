import { createHash } from "node:crypto";

/** Choices that follow from a seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  /** From 0 up to, not including, `limit`. */
  below(limit: number): number {
    const hash = createHash("sha256").update(`${this.seed}/${this.rolls++}`).digest();
    return Math.floor((hash.readUInt32BE() / 2 ** 32) * limit);
  }

  chance(percent: number): boolean {
    return this.below(10_000) < percent * 100;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items[this.below(items.length)];
  }
}
