import type { Role, Stored } from "@tillhouse/core/venue/types";
import * as z from "zod";
import * as field from "../services/fields";
import { createRecord, type Resource, updateRecord } from "../services/resources";
import type { Api } from "./api";

export interface ResourceOptions<T> {
  read: Role;
  /** For create, patch and retire, unless they have their own. */
  write: Role;
  create?: Role;
  /** What a caller with this access is shown of a record. */
  view?(record: T, access: Role): unknown;
}

export const listQuery = field.searchQuery.extend({
  retired: z.stringbool().optional().describe("Include those that have been retired."),
});

export const inUse = (record: object): boolean => !("active" in record) || record.active !== false;

/** List, read, create, patch and retire (DELETE, which sets `active` to false) at one path. */
export function resourceRoutes<T extends Stored, Schema extends z.ZodObject>(
  api: Api,
  path: `/${string}`,
  resource: Resource<T, Schema>,
  { read, write, create = write, view = (record) => record }: ResourceOptions<T>,
): void {
  const { kind, schema } = resource;
  const reply = schema
    .partial()
    .extend({ id: z.string(), venueId: z.string(), createdAt: z.string() });
  const one = `${path}/:id` as "/:id";

  api.route(
    `GET ${path}`,
    { role: read, summary: `List each ${kind.noun}`, reply: field.pageOf(reply), query: listQuery },
    async ({ records, query, session }) => {
      const page = await records.list(kind, { ...query, where: query.retired ? undefined : inUse });
      return { ...page, items: page.items.map((record) => view(record, session.access)) };
    },
  );

  api.route(
    `GET ${one}`,
    { role: read, summary: `Read one ${kind.noun}`, reply },
    async ({ records, params, session }) =>
      view(await records.need(kind, params.id), session.access),
  );

  const creation = schema.extend({ id: field.ownId.optional() }) as z.ZodType as z.ZodType<
    z.output<Schema> & { id?: string }
  >;
  api.route(
    `POST ${path}`,
    { role: create, summary: `Add one ${kind.noun}`, reply, body: creation },
    async (call) => {
      const record = await call.write(
        (tx) => createRecord(tx, resource, call.body),
        (tx, id) => tx.need(kind, id),
      );
      return view(record, call.session.access);
    },
  );

  const patch = schema.partial() as z.ZodType as z.ZodType<Partial<z.output<Schema>>>;
  api.write(
    `PATCH ${one}`,
    { role: write, summary: `Change one ${kind.noun}`, reply, body: patch },
    async (tx, { params, body, session }) =>
      view(await updateRecord(tx, resource, params.id, body), session.access),
  );

  api.write(
    `DELETE ${one}`,
    { role: write, summary: `Retire one ${kind.noun}`, reply },
    async (tx, { params, session }) =>
      view(
        await updateRecord(tx, resource, params.id, { active: false } as object),
        session.access,
      ),
  );
}
