import type { AuditRecord } from "@tillhouse/core/access/types";
import { sql } from "kysely";
import * as z from "zod";
import {
  firstMatches,
  matching,
  type Page,
  PAGE_SIZE,
  type Scan,
  SEARCH_STRETCH,
} from "../infrastructure/store/paging";
import type { VenueReader } from "../infrastructure/store/VenueReader";
import * as field from "./fields";

export const auditQuery = field.searchQuery.extend({
  cursor: z.coerce.number().int().min(0).optional(),
  action: field.id.optional().describe("Such as bill.void."),
  subjectId: field.id.optional(),
});

/** Newest first. */
export async function readAuditLog(
  { db, venueId }: VenueReader,
  { cursor, limit = PAGE_SIZE.usual, search, action, subjectId }: z.output<typeof auditQuery>,
): Promise<Page<AuditRecord>> {
  let log = db.selectFrom("auditLog").where("venueId", "=", venueId).orderBy("position", "desc");
  if (action) log = log.where("action", "=", action);
  if (subjectId) log = log.where("subjectId", "=", subjectId);
  const words = matching(sql`lower(summary || ' ' || coalesce(reason, ''))`, search);
  const before = (position = Number.MAX_SAFE_INTEGER): typeof log =>
    log.where("position", "<", position);
  const scan: Scan<AuditRecord, number> = {
    async stretchEnd(after) {
      if (words.length === 0) return undefined;
      const rest = before(after).select("position");
      return (
        await rest
          .offset(SEARCH_STRETCH - 1)
          .limit(1)
          .executeTakeFirst()
      )?.position;
    },
    matches: (after, upTo = 0, most) =>
      before(after)
        .selectAll()
        .where("position", ">=", upTo)
        .where((eb) => eb.and(words))
        .limit(most)
        .execute(),
  };
  const rows = await firstMatches(scan, cursor || undefined, limit + 1);
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? String(items.at(-1)?.position) : undefined };
}
