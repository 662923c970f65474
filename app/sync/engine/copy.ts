import type { ById } from "@tillhouse/core/collections";
import type { SyncedKind, SyncedRecords } from "@tillhouse/core/sync/records";

/** The device's records by kind and id. Whatever a change leaves alone keeps its identity. */
export type Copy = { readonly [K in SyncedKind]: ById<SyncedRecords[K]> };

export type AnyRecord = SyncedRecords[SyncedKind];
export type Kinds = { [K in SyncedKind]?: ById<AnyRecord> };

const NONE = Object.freeze({});

/** Features add kinds of their own, so any kind with no records yet reads as empty. */
export const toCopy = (kinds: Kinds): Copy =>
  new Proxy(kinds, { get: (held, kind) => held[kind as SyncedKind] ?? NONE }) as Copy;

export const EMPTY_COPY = toCopy({});

export const kindsIn = (holder: Partial<Record<SyncedKind, unknown>>): SyncedKind[] =>
  Object.keys(holder) as SyncedKind[];

export function withRecords<T extends { id: string }>(
  held: ById<T>,
  records: Iterable<T>,
): ById<T> {
  // Three times as quick as a spread, for an object with hundreds of changing keys.
  const next = Object.create(null) as Record<string, T>;
  for (const id of Object.keys(held)) next[id] = held[id] as T;
  for (const record of records) next[record.id] = record;
  return next;
}

export function sameRecords(a: ById<unknown>, b: ById<unknown>): boolean {
  if (a === b) return true;
  const ids = Object.keys(a);
  return ids.length === Object.keys(b).length && ids.every((id) => a[id] === b[id]);
}
