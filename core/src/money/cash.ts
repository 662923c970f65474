import type { Pence } from "./rounding";

const NOTES: readonly Pence[] = [500, 1000, 2000, 5000];

/** What a guest is likely to hand over for an amount: the next round sums above it. */
export function likelyTenders(due: Pence, count = 3): Pence[] {
  const tenders = new Set(NOTES.map((note) => (Math.floor(due / note) + 1) * note));
  for (let next = (Math.floor(due / 1000) + 1) * 1000; tenders.size < count; next += 1000)
    tenders.add(next);
  return [...tenders].sort((a, b) => a - b).slice(0, count);
}
