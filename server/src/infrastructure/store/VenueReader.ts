import { invalid, notFound } from "@tillhouse/core/refusal";
import { type RawBuilder, sql } from "kysely";
import { prepared } from "../database/prepared";
import type { Db } from "../database/tables";
import { type Identified, type Kind, searchable, storable } from "./kind";

export const PAGE_SIZE = { usual: 200, most: 1000 };

export interface Page<T> {
  items: T[];
  next?: string;
}

export interface ListQuery<T> {
  /** Every word of it must appear. */
  search?: string;
  /** On the kind's date: from this, up to but not including `before`. */
  from?: string;
  before?: string;
  /** Only records with this key. */
  key?: string;
  shelf?: string;
  newestFirst?: boolean;
  cursor?: string;
  limit?: number;
  /** Checked after reading, so it should pass most records. */
  where?: (record: T) => boolean;
}

interface Address {
  venueId: string;
  kind: string;
}

const selectOne = prepared((db, { venueId, kind, id }: Address & { id: string }) =>
  db
    .selectFrom("records")
    .select("data")
    .where("venueId", "=", venueId)
    .where("kind", "=", kind)
    .where("id", "=", id),
);

const selectKeyed = prepared((db, { venueId, kind, key }: Address & { key: string }) =>
  db
    .selectFrom("recordKeys")
    .select("id")
    .where("key", "=", key)
    .where("kind", "=", kind)
    .where("venueId", "=", venueId),
);

type Place = [at: string, id: string];

const writeCursor = (place: Place): string => Buffer.from(place.join("\n")).toString("base64url");

function readCursor(cursor: string): Place {
  const [at, id] = storable(Buffer.from(cursor, "base64url").toString()).split("\n");
  if (at === undefined || !id) throw invalid("cursor", "That is not a cursor from this list.");
  return [at, id];
}

/** A condition for each word of a search, on a column that holds lower-case text. */
export const matching = (column: RawBuilder<unknown>, search = ""): RawBuilder<boolean>[] =>
  (searchable(search).match(/\S+/g) ?? []).map(
    (word) => sql<boolean>`${column} like ${`%${word.replace(/[!%_]/g, "!$&")}%`} escape '!'`,
  );

/** One venue's records, and no other's. What it returns may be shared: never mutate it. */
export class VenueReader {
  constructor(
    readonly db: Db,
    readonly venueId: string,
  ) {}

  async get<T extends Identified>(kind: Kind<T>, id: string): Promise<T | undefined> {
    const [row] = await selectOne(this.db, {
      venueId: this.venueId,
      kind: kind.name,
      id: storable(id),
    });
    return row && (JSON.parse(row.data) as T);
  }

  /** As `get`, but refuses with 404. */
  async need<T extends Identified>(kind: Kind<T>, id: string): Promise<T> {
    const record = await this.get(kind, id);
    if (!record) throw notFound(kind.noun);
    return record;
  }

  /** Those of `ids` that exist. */
  async many<T extends Identified>(kind: Kind<T>, ids: Iterable<string>): Promise<Map<string, T>> {
    const found = new Map<string, T>();
    for (const id of new Set(ids)) {
      const record = await this.get(kind, id);
      if (record) found.set(id, record);
    }
    return found;
  }

  /** Oldest first, retired ones too. For kinds that stay small; `list` pages through the others. */
  async all<T extends Identified>(kind: Kind<T>): Promise<readonly T[]> {
    return (await this.list(kind, { limit: Infinity })).items;
  }

  async byKey<T extends Identified>(kind: Kind<T>, key: string): Promise<T[]> {
    const rows = await selectKeyed(this.db, {
      venueId: this.venueId,
      kind: kind.name,
      key: storable(key),
    });
    return [
      ...(
        await this.many(
          kind,
          rows.map(({ id }) => id),
        )
      ).values(),
    ];
  }

  /** A page, in date order. A `limit` of `Infinity` reads them all. */
  async list<T extends Identified>(kind: Kind<T>, query: ListQuery<T> = {}): Promise<Page<T>> {
    const limit = query.limit ?? PAGE_SIZE.usual;
    const items: T[] = [];
    let after = query.cursor ? readCursor(query.cursor) : undefined;
    for (;;) {
      const size =
        Math.min(query.where ? Math.max(limit, PAGE_SIZE.usual) : limit, PAGE_SIZE.most) + 1;
      const rows = await this.rowsAfter(kind, query, after, size);
      for (const row of rows) {
        const record = JSON.parse(row.data) as T;
        if (query.where?.(record) ?? true) {
          if (items.length === limit && after) return { items, next: writeCursor(after) };
          items.push(record);
        }
        after = [row.at, row.id];
      }
      if (rows.length < size) return { items };
    }
  }

  private rowsAfter<T extends Identified>(
    kind: Kind<T>,
    { search, from, before, key, shelf, newestFirst }: ListQuery<T>,
    after: Place | undefined,
    size: number,
  ): Promise<{ at: string; id: string; data: string }[]> {
    let rows = this.db
      .selectFrom("records")
      .select(["at", "id", "data"])
      .where("venueId", "=", this.venueId)
      // With a shelf, the empty string keeps SQLite from choosing the far longer index by kind.
      .where(shelf ? sql<string>`kind || ''` : "kind", "=", kind.name);
    if (shelf) rows = rows.where("shelf", "=", shelf);
    if (from) rows = rows.where("at", ">=", from);
    if (before) rows = rows.where("at", "<", before);
    if (key) {
      const keyed = this.db
        .selectFrom("recordKeys")
        .select("id")
        .where("key", "=", storable(key))
        .where("kind", "=", kind.name)
        .where("venueId", "=", this.venueId);
      rows = rows.where("id", "in", keyed);
    }
    for (const match of matching(sql.ref("search"), search)) rows = rows.where(match);
    if (after) {
      const beyond = sql.raw(newestFirst ? "<" : ">");
      rows = rows.where(sql<boolean>`(at, id) ${beyond} (${after[0]}, ${after[1]})`);
    }
    const direction = newestFirst ? "desc" : "asc";
    return rows.orderBy("at", direction).orderBy("id", direction).limit(size).execute();
  }
}

/** For public pages, which know an unguessable code but not its venue. */
export async function findInAnyVenue<T extends Identified>(
  db: Db,
  kind: Kind<T>,
  key: string,
): Promise<T[]> {
  const rows = await db
    .selectFrom("recordKeys")
    .select(["venueId", "id"])
    .where("key", "=", storable(key))
    .where("kind", "=", kind.name)
    .execute();
  return Promise.all(rows.map(({ venueId, id }) => new VenueReader(db, venueId).need(kind, id)));
}
