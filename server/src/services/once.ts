import { clash } from "@tillhouse/core/refusal";
import { prepared } from "../infrastructure/database/prepared";
import type { Tables } from "../infrastructure/database/tables";
import type { VenueTx } from "../infrastructure/store/VenueTx";

export interface Repeatable<R> {
  /** Any of these names the same write: its `Idempotency-Key`, or the id that a create brought. */
  keys: readonly string[];
  fingerprint: string;
  /** Answers a repeat from the records as they now are. Without it, the first answer is kept. */
  replay?: (tx: VenueTx) => Promise<R>;
}

const selectRequest = prepared((db, { venueId, key }: { venueId: string; key: string }) =>
  db
    .selectFrom("requests")
    .select(["fingerprint", "reply"])
    .where("venueId", "=", venueId)
    .where("key", "=", key),
);

const insertRequest = prepared((db, { venueId, key, fingerprint, reply }: Tables["requests"]) =>
  db.insertInto("requests").values({ venueId, key, fingerprint, reply }),
);

/** Does `work` unless it has been done. The same key with another body is refused with 409. */
export async function once<R>(
  tx: VenueTx,
  { keys, fingerprint, replay }: Repeatable<R>,
  work: (tx: VenueTx) => Promise<R>,
): Promise<R> {
  const { db, venueId } = tx;
  for (const key of keys) {
    const [earlier] = await selectRequest(db, { venueId, key });
    if (!earlier) continue;
    if (earlier.fingerprint !== fingerprint) {
      throw clash("id_reused", "That id or key was already used for a different request.");
    }
    return replay && earlier.reply === null
      ? replay(tx)
      : (JSON.parse(earlier.reply ?? "null") as R);
  }
  const result = await work(tx);
  for (const key of keys) {
    await insertRequest(db, {
      venueId,
      key,
      fingerprint,
      reply: replay ? null : JSON.stringify(result ?? null),
    });
  }
  return result;
}
