import type { Command } from "../commands/types";
import type { Instant } from "../time/venueTime";
import type { Stored } from "../venue/types";

export type AttentionKind =
  "refused" | "overpaid" | "table_shared" | "price_differs" | "backdated" | "card_unknown";

export const ATTENTION_DECISIONS = ["moved", "retried", "merged", "refunded", "dismissed"] as const;

/** Something that a person has to settle. It leaves the list only with a logged decision. */
export interface Attention extends Stored {
  kind: AttentionKind;
  /** The refusal's code, for `refused`. */
  code: string | null;
  message: string;
  billId: string | null;
  /** The tab already on the table, for `table_shared`. */
  otherBillId: string | null;
  /** The refused command, whole, so that nothing it recorded is lost. */
  command: Command | null;
  /** In place of `command`, the text of one that the server could not read. */
  unreadable?: string;
  decision: {
    choice: (typeof ATTENTION_DECISIONS)[number];
    note: string;
    staffId: string | null;
    at: Instant;
  } | null;
}

declare module "./records" {
  interface SyncedRecords {
    attention: Attention;
  }
}
