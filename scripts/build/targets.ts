import { existsSync } from "node:fs";
import { join } from "node:path";
import { COMMAND_FILE, WEB_DIR } from "../paths";
import { bundleServer } from "./bundleServer";
import { type BuildOptions, exportWeb, type WebApp } from "./exportWeb";
import { fingerprint, readStamp, writeStamp } from "./stamps";

export interface Target {
  name: string;
  title: string;
  sources: string[];
  output: string;
  make(options: BuildOptions): Promise<void>;
}

const SHARED_SOURCES = ["core/src", "scripts/build", "package.json", "package-lock.json"];

const webTarget = (app: WebApp, title: string): Target => ({
  name: app,
  title,
  sources: ["app"],
  output: join(WEB_DIR, app, "index.html"),
  make: (options) => exportWeb(app, options),
});

export const TARGETS: Target[] = [
  {
    name: "server",
    title: "the server",
    sources: ["server/src"],
    output: COMMAND_FILE,
    make: () => bundleServer("server/src/cli/main.ts", COMMAND_FILE),
  },
  webTarget("staff", "the staff app"),
  webTarget("guest", "the customer pages"),
];

/** Makes a target unless its sources are unchanged. A full build also serves for a quick one. */
export async function buildTarget(target: Target, options: BuildOptions = {}): Promise<void> {
  const full = fingerprint([...SHARED_SOURCES, ...target.sources]);
  const wanted = options.quick ? `${full} quick` : full;
  if (existsSync(target.output) && [full, wanted].includes(readStamp(target.name))) return;

  console.error(`Building ${target.title}…`);
  const started = performance.now();
  await target.make(options);
  writeStamp(target.name, wanted);
  console.error(`Built ${target.title} in ${((performance.now() - started) / 1000).toFixed(1)} s.`);
}

/** Builds the named targets, or all of them. */
export async function build(options: BuildOptions = {}, names: string[] = []): Promise<void> {
  const known = TARGETS.map((target) => target.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no target "${unknown}". Choose from ${known.join(", ")}.`);
  for (const target of TARGETS) {
    if (names.length === 0 || names.includes(target.name)) await buildTarget(target, options);
  }
}
