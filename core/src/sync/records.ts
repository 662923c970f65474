import type { Bill } from "../bills/types";
import type { Ticket } from "../kitchen/types";
import type { Category, ModifierGroup, Product, Promotion } from "../menu/types";
import type { Staff, StampCard, Table, Venue } from "../venue/types";

/**
 * Every kind of record that devices keep a copy of. A feature adds its own kind beside its type,
 * with `declare module`. Records are retired, never deleted, so a change is always a whole record.
 */
export interface SyncedRecords {
  venue: Venue;
  staff: Staff;
  table: Table;
  category: Category;
  product: Product;
  modifierGroup: ModifierGroup;
  promotion: Promotion;
  stampCard: StampCard;
  bill: Bill;
  ticket: Ticket;
}

export type SyncedKind = keyof SyncedRecords;
export type ChangedRecords = { [K in SyncedKind]?: SyncedRecords[K][] };
