import { addEntry, addTally, type Tally } from "@tillhouse/core/reports/tally";
import { LRUCache } from "lru-cache";
import type { Flag } from "../../infrastructure/database/tables";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import type { Context, Job } from "../context";
import { venueOf } from "../kinds";
import { entryIn, ledgerAfter } from "./readLedger";

/** A report adds up at most about this many entries for itself. */
const ROLL_UP_EVERY = 500;
/** These two keep each write of tallies short. */
const MOST_DAYS_A_WRITE = 3;
const MOST_ENTRIES_A_WRITE = 5000;

export const monthOf = (date: string): string => date.slice(0, 7);

/** Every entry up to this ledger position is in the tallies of its day and its month. */
export async function rolledThrough({ db, venueId }: VenueReader): Promise<number> {
  const row = await db
    .selectFrom("tallies")
    .select("through")
    .where("venueId", "=", venueId)
    .orderBy("through", "desc")
    .limit(1)
    .executeTakeFirst();
  return row?.through ?? 0;
}

export function selectTally(
  { db, venueId }: VenueReader,
  trial: Flag,
  span: string,
): Promise<{ through: number; data: string } | undefined> {
  return db
    .selectFrom("tallies")
    .select(["through", "data"])
    .where((eb) => eb.and({ venueId, trial, span }))
    .executeTakeFirst();
}

interface Batch {
  after: number;
  through: number;
  trial: Flag;
  byDay: Map<string, Tally>;
  /** The ledger goes on beyond it. */
  full: boolean;
}

async function readBatch(records: VenueReader): Promise<Batch> {
  const { timezone } = await venueOf(records);
  const after = await rolledThrough(records);
  const batch: Batch = { after, through: after, trial: 0, byDay: new Map(), full: false };
  let entries = 0;
  for await (const row of ledgerAfter(records, after)) {
    const tally = batch.byDay.get(row.businessDate) ?? {};
    const noRoom = !batch.byDay.has(row.businessDate) && batch.byDay.size >= MOST_DAYS_A_WRITE;
    if (entries === MOST_ENTRIES_A_WRITE || noRoom || (entries > 0 && row.trial !== batch.trial)) {
      return { ...batch, full: true };
    }
    addEntry(tally, entryIn(row), timezone);
    batch.byDay.set(row.businessDate, tally);
    batch.trial = row.trial;
    batch.through = row.position;
    entries += 1;
  }
  return batch;
}

async function storeBatch(tx: VenueTx, { after, through, trial, byDay }: Batch): Promise<void> {
  if ((await rolledThrough(tx)) !== after) return;
  const spans = new Map<string, Tally>();
  for (const [day, more] of byDay) {
    for (const span of [day, monthOf(day)]) {
      const tally =
        spans.get(span) ??
        (JSON.parse((await selectTally(tx, trial, span))?.data ?? "{}") as Tally);
      addTally(tally, more);
      spans.set(span, tally);
    }
  }
  for (const [span, tally] of spans) {
    const sums = { through, data: JSON.stringify(tally) };
    await tx.db
      .insertInto("tallies")
      .values({ venueId: tx.venueId, trial, span, ...sums })
      .onConflict((conflict) => conflict.columns(["venueId", "trial", "span"]).doUpdateSet(sums))
      .execute();
  }
}

/** Adds the ledger's newest entries to the tallies, a little at a time. */
export async function rollUp(
  context: Context,
  venueId: string,
  signal: AbortSignal,
): Promise<void> {
  for (let more = true; more;) {
    signal.throwIfAborted();
    const batch = await readBatch(context.readVenue(venueId));
    if (batch.byDay.size > 0) await context.writeVenue(venueId, (tx) => storeBatch(tx, batch));
    more = batch.full;
  }
}

export const ROLL_UP: Job<null> = {
  kind: "rollUp",
  run: (context, { venueId, signal }) => rollUp(context, venueId, signal),
};

/** Only a hint: when a restart loses it, reports add up a longer tail until the next roll-up. */
const entriesSinceRollUp = new LRUCache<string, number>({ max: 10_000 });

export async function rollUpWhenDue(tx: VenueTx, entriesAdded: number): Promise<void> {
  const count = (entriesSinceRollUp.get(tx.venueId) ?? 0) + entriesAdded;
  entriesSinceRollUp.set(tx.venueId, count % ROLL_UP_EVERY);
  if (count >= ROLL_UP_EVERY) await tx.schedule(ROLL_UP, null, { key: "ledger" });
}
