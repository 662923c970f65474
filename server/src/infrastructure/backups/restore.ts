import { existsSync } from "node:fs";
import { MIGRATIONS } from "../database/migrations/list";
import { type BackupConfig, backupEngine } from "./engine";
import { newBackupFile } from "./folder";
import type { BackupEngine } from "./types";

async function checkBackup(engine: BackupEngine, file: string): Promise<void> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const unusable = (why: string): Error =>
    new Error(`${file} is not a usable .${engine.extension} backup (${why}). Nothing has changed.`);
  const migrations = await engine.migrationsIn(file).catch((error: Error) => {
    throw unusable(error.message);
  });
  if (migrations.length === 0) throw unusable("it holds no Tillhouse database");
  if (migrations.some((name) => !(name in MIGRATIONS))) {
    throw unusable("it was made by a newer version of Tillhouse");
  }
}

/** Replaces the database with a backup. Gives the file that keeps the replaced one, if any. */
export async function restore(
  config: BackupConfig,
  file: string,
  now: number,
): Promise<string | undefined> {
  const engine = backupEngine(config);
  await checkBackup(engine, file);
  if (await engine.inUse()) {
    throw new Error("The database is in use. Stop every Tillhouse server on it, then try again.");
  }
  const replaced = newBackupFile(config.dataDir, "replaced", now, engine.extension);
  const exists = await engine.exists();
  if (exists) await engine.keep(replaced);
  await engine.replaceWith(file);
  return exists ? replaced : undefined;
}
