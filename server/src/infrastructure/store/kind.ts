import { fold } from "@tillhouse/core/search";
import type { SyncedKind, SyncedRecords } from "@tillhouse/core/sync/records";
import { shelvingOf } from "@tillhouse/core/sync/workingSet";

export interface Identified {
  id: string;
  venueId: string;
}

export const LIVE = "live";

/** How one kind of record is kept. All kinds share the `records` table, so one needs no migration. */
export interface Kind<T extends Identified> {
  name: string;
  /** As in "That modifier group was not found". */
  noun: string;
  /** Small and seldom changed, so that writes read it from memory. */
  cached?: boolean;
  /** What lists are ordered and ranged by. Left out, it is `createdAt`. */
  dateOf?(record: T): string;
  /** The words that `list({ search })` looks in. */
  searchOf?(record: T): (string | null | undefined)[];
  /** What `byKey` finds it by, such as `phone:+447700900123`. Records may share a key. */
  keysOf?(record: T): string[];
  /** Set for kinds that devices copy: where in the working set it sits. */
  shelvingOf?(record: T): { shelf: string; at?: string };
}

/** "modifierGroup" as "modifier group". */
export const inWords = (name: string): string =>
  name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

type Options<T extends Identified> = Partial<Omit<Kind<T>, "name" | "shelvingOf">>;

/** A kind that never leaves the server by sync: the back office's records, and secrets. */
export const privateKind = <T extends Identified>(
  name: string,
  options: Options<T> = {},
): Kind<T> => ({
  name,
  noun: inWords(name),
  ...options,
});

/** A kind that every till copies whole. */
export const syncedKind = <K extends SyncedKind>(
  name: K,
  options: Options<SyncedRecords[K]> = {},
): Kind<SyncedRecords[K]> => ({
  ...privateKind(name, options),
  shelvingOf: (record) => shelvingOf(name, record) ?? { shelf: LIVE },
});

/** PostgreSQL cannot hold a NUL. In JSON it is escaped; plain columns go through this. */
export const storable = (text: string): string => text.replaceAll("\0", "");

/** Case and accents are folded here, because the two databases' LIKEs differ about them. */
export const searchable = (text: string): string => fold(storable(text));
