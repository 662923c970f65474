import { type DatabaseConfig, openDatabase } from "../database/open";
import type { Db } from "../database/tables";

export async function withDatabase<T>(
  config: DatabaseConfig,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  const db = openDatabase(config);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
