import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import type { Pool } from "pg";
import { type Config, IN_MEMORY } from "../../config";
import { logFailure } from "../log";
import type { Db, Engine } from "./tables";

export type DatabaseConfig = Pick<Config, "database" | "databaseUrl">;

export const engineOf = (config: DatabaseConfig): Engine =>
  config.databaseUrl ? "postgres" : "sqlite";

function sqliteDialect(path: string): SqliteDialect {
  if (path !== IN_MEMORY) mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const file = new Sqlite(path);
  file.pragma("journal_mode = WAL");
  file.pragma("synchronous = FULL");
  file.pragma("temp_store = MEMORY");
  // In kilobytes. The operating system caches the file as well, at no cost to this process.
  file.pragma("cache_size = -4000");
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => file.prepare(text),
  });
  return new SqliteDialect({
    database: {
      prepare: (text) => statements.memo(text),
      close: () => void file.close(),
      get inTransaction() {
        return file.inTransaction;
      },
    },
  });
}

async function openPool(connectionString: string): Promise<Pool> {
  const { default: pg } = await import("pg");
  // pg hands back big integers and sums as strings. Ours are pence and counters, far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  pool.on("error", (error) => logFailure("An idle database connection", error));
  // A connection that drops while in use fails its query too, which is where it is reported.
  pool.on("connect", (client) => client.on("error", () => undefined));
  return pool;
}

export const openDatabase = ({ database, databaseUrl }: DatabaseConfig): Db =>
  new Kysely({
    dialect: databaseUrl
      ? new PostgresDialect({ pool: () => openPool(databaseUrl) })
      : sqliteDialect(database),
  });
