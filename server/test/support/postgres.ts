import { randomUUID } from "node:crypto";
import pg from "pg";

/** A new schema in the database at `address`, with the address that works inside it. */
export async function emptySchema(address: string) {
  const admin = new pg.Client({ connectionString: address });
  const schema = `test_${randomUUID().replaceAll("-", "")}`;
  await admin.connect();
  await admin.query(`create schema ${schema}`);
  const url = new URL(address);
  url.searchParams.set("options", `-c search_path=${schema}`);
  return {
    url: url.href,
    async drop() {
      await admin.query(`drop schema ${schema} cascade`);
      await admin.end();
    },
  };
}
