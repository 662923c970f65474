import type { AuditRecord } from "@tillhouse/core/access/types";
import { sql } from "kysely";
import * as z from "zod";
import {
  matching,
  type Page,
  PAGE_SIZE,
  type VenueReader,
} from "../infrastructure/store/VenueReader";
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
  let query = db.selectFrom("auditLog").selectAll().where("venueId", "=", venueId);
  if (cursor) query = query.where("position", "<", cursor);
  if (action) query = query.where("action", "=", action);
  if (subjectId) query = query.where("subjectId", "=", subjectId);
  for (const match of matching(sql`lower(summary || ' ' || coalesce(reason, ''))`, search))
    query = query.where(match);
  const rows = await query
    .orderBy("position", "desc")
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? String(items.at(-1)?.position) : undefined };
}
