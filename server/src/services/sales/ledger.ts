import { type BillChange, ledgerEntries } from "@tillhouse/core/reports/ledger";
import { businessDate } from "@tillhouse/core/time/venueTime";
import { prepared } from "../../infrastructure/database/prepared";
import type { Tables } from "../../infrastructure/database/tables";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import { venueOf } from "../kinds";

const insertEntry = prepared(
  (db, { venueId, position, businessDate, trial, kind, data }: Tables["ledger"]) =>
    db.insertInto("ledger").values({ venueId, position, businessDate, trial, kind, data }),
);

export async function writeLedger(tx: VenueTx, changes: readonly BillChange[]): Promise<void> {
  const venue = await venueOf(tx);
  for (const entry of ledgerEntries(changes)) {
    await insertEntry(tx.db, {
      venueId: tx.venueId,
      position: tx.nextPosition(),
      businessDate: businessDate(entry.at, venue),
      trial: entry.trial ? 1 : 0,
      kind: entry.kind,
      data: JSON.stringify(entry),
    });
  }
}
