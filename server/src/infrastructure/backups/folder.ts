import { existsSync, mkdirSync, readdirSync, rmSync, statSync } from "node:fs";
import { join } from "node:path";
import { HOUR_MS } from "@tillhouse/core/time/durations";

/** How many of each kind are kept. Those that a person asked for are theirs to remove. */
const KEPT = { nightly: 14, migration: 5, manual: Infinity, replaced: Infinity };

export type BackupKind = keyof typeof KEPT;

const NAME = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)-([a-z]+)\.(?:sqlite|dump)(?:\.gz)?$/;

/** Ends the name of a file that is still being written. */
export const UNFINISHED = ".partial";

export interface Backup {
  file: string;
  takenAt: number;
}

const backupFolder = (dataDir: string): string => join(dataDir, "backups");

/** Names sort by time, and hold no colon, which Windows forbids. */
export function newBackupFile(
  dataDir: string,
  kind: BackupKind,
  now: number,
  extension: string,
): string {
  mkdirSync(backupFolder(dataDir), { recursive: true, mode: 0o700 });
  const time = new Date(now).toISOString().replaceAll(":", "-");
  return join(backupFolder(dataDir), `${time}-${kind}.${extension}`);
}

/** Newest first. */
export function listBackups(dataDir: string, kind: BackupKind): Backup[] {
  const folder = backupFolder(dataDir);
  const names = existsSync(folder) ? readdirSync(folder).sort().reverse() : [];
  return names.flatMap((name) => {
    const match = NAME.exec(name);
    if (match?.[4] !== kind) return [];
    return { file: join(folder, name), takenAt: Date.parse(match.slice(1, 4).join(":")) };
  });
}

/** Spares `latest`, which would look the oldest if the clock had been put back. */
export function prune(dataDir: string, kind: BackupKind, latest: string): void {
  const others = listBackups(dataDir, kind).filter(({ file }) => file !== latest);
  for (const { file } of others.slice(KEPT[kind] - 1)) rmSync(file, { force: true });
}

/** A power cut during a backup leaves a file as large as the database. */
export function removeAbandoned(dataDir: string): void {
  const folder = backupFolder(dataDir);
  for (const name of readdirSync(folder).filter((each) => each.includes(UNFINISHED))) {
    const touched = statSync(join(folder, name), { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (Date.now() - touched > 12 * HOUR_MS) rmSync(join(folder, name), { force: true });
  }
}
