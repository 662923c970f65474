import { cachedPerObject } from "@tillhouse/core/collections";
import type { Attention } from "@tillhouse/core/sync/attention";
import { type Copy, useCopy } from "./copy";

const undecidedIn = cachedPerObject((records: Copy["attention"]) =>
  Object.values(records)
    .filter(({ decision }) => decision === null)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

/** What is waiting for a decision anywhere in the venue, oldest first. */
export const useAttention = (): Attention[] => useCopy((copy) => undecidedIn(copy.attention));
