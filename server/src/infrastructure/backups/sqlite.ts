import { existsSync, statSync } from "node:fs";
import { copyFile, rename, rm } from "node:fs/promises";
import Sqlite from "better-sqlite3";
import { renewEpoch } from "../database/identity";
import { withDatabase } from "./withDatabase";
import type { BackupEngine } from "./types";

async function withFile<T>(
  path: string,
  work: (file: Sqlite.Database) => T | Promise<T>,
  options: Sqlite.Options = {},
): Promise<T> {
  const file = new Sqlite(path, { fileMustExist: true, ...options });
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

async function dump(database: string, file: string): Promise<void> {
  await withFile(database, (source) => {
    // Inside a read transaction the copy sees one moment. Outside, each sale would restart it.
    source.exec("begin; select count(*) from sqlite_master");
    return source.backup(file);
  });
  await withFile(file, (copy) => copy.pragma("journal_mode = DELETE"));
}

/** An open WAL database is never free of locks, and a killed server's locks die with it. */
async function inUse(database: string): Promise<boolean> {
  try {
    await withFile(
      database,
      (file) => file.exec("pragma locking_mode = exclusive; begin exclusive; commit"),
      { timeout: 0 },
    );
    return false;
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    // Any other failure is a missing or damaged database, which is what a restore is for.
    return error.code.startsWith("SQLITE_BUSY");
  }
}

async function keep(database: string, file: string): Promise<void> {
  await copyFile(database, file);
  if (existsSync(`${database}-wal`)) await copyFile(`${database}-wal`, `${file}-wal`);
}

function readMigrations(file: Sqlite.Database): string[] {
  // SQLite would take the missing end of a last page for zeros.
  const pageSize = Number(file.pragma("page_size", { simple: true }));
  if (statSync(file.name).size % pageSize !== 0) throw new Error("it is cut short");
  if (file.pragma("quick_check", { simple: true }) !== "ok") throw new Error("it is damaged");
  return file.prepare<[], string>("select name from migrations").pluck().all();
}

/** A log left beside a different database would be played into it. */
async function removeLog(database: string): Promise<void> {
  for (const suffix of ["-wal", "-shm"]) await rm(database + suffix, { force: true });
}

async function replace(database: string, file: string): Promise<void> {
  const staged = `${database}.restoring`;
  try {
    await removeLog(staged);
    await dump(file, staged);
    await withDatabase({ database: staged }, renewEpoch);
    await removeLog(database);
    await rename(staged, database);
  } finally {
    await rm(staged, { force: true });
  }
}

export const sqliteBackups = (database: string): BackupEngine => ({
  extension: "sqlite",
  exists: async () => existsSync(database),
  inUse: async () => existsSync(database) && inUse(database),
  dump: (file) => dump(database, file),
  keep: (file) => keep(database, file),
  migrationsIn: (file) => withFile(file, readMigrations),
  replaceWith: (file) => replace(database, file),
});
