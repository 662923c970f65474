import { cachedPerObject } from "@tillhouse/core/collections";
import type { Attention } from "@tillhouse/core/sync/attention";
import { type Copy, useCopy } from "./copy";

const happenedAt = ({ command, createdAt }: Attention): number =>
  Date.parse(command?.at ?? createdAt);

const undecidedIn = cachedPerObject((records: Copy["attention"]) =>
  Object.values(records)
    .filter(({ decision }) => decision === null)
    .sort((a, b) => happenedAt(a) - happenedAt(b)),
);

/** What is waiting for a decision anywhere in the venue, oldest first. */
export const useAttention = (): Attention[] => useCopy((copy) => undecidedIn(copy.attention));
