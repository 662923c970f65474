import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { DIST, ROOT } from "../paths";

const NOT_SOURCE = /^(\..*|node_modules|test|dist|generated|android|ios|.*\.tsbuildinfo)$/;

/** Every source file at or under these paths of the repository, in a fixed order. */
export function sourceFiles(paths: string[]): string[] {
  const walk = (path: string): string[] =>
    statSync(path).isDirectory()
      ? readdirSync(path)
          .filter((name) => !NOT_SOURCE.test(name))
          .sort()
          .flatMap((name) => walk(join(path, name)))
      : [path];
  return paths.flatMap((path) => walk(join(ROOT, path)));
}

/** By content, since a checkout or a rebase changes dates without changing anything. */
export function fingerprint(paths: string[]): string {
  const hash = createHash("sha256");
  for (const file of sourceFiles(paths)) {
    hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest("hex");
}

const stampFile = (target: string): string => join(DIST, "stamps", target);

export function readStamp(target: string): string {
  return existsSync(stampFile(target)) ? readFileSync(stampFile(target), "utf8") : "";
}

export function writeStamp(target: string, stamp: string): void {
  mkdirSync(dirname(stampFile(target)), { recursive: true });
  writeFileSync(stampFile(target), stamp);
}
