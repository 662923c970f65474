import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";
import { ROOT } from "../paths";

export const APP_DIR = join(ROOT, "app");
export const EXPO_CLI = createRequire(join(APP_DIR, "package.json")).resolve("expo/bin/cli");

/** Expo needs nothing from the network to bundle, so it is told not to try. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export interface ExportOptions {
  env?: Record<string, string>;
  project?: string;
  /** Shows Metro's progress; otherwise its output appears only if it fails. */
  verbose?: boolean;
}

export async function expoExport(
  folder: string,
  args: string[],
  { env, project = APP_DIR, verbose = false }: ExportOptions = {},
): Promise<void> {
  const expo = spawn(process.execPath, [EXPO_CLI, "export", "--output-dir", folder, ...args], {
    cwd: project,
    env: { ...EXPO_ENV, NODE_ENV: "production", ...env },
    stdio: verbose ? "inherit" : "pipe",
  });
  let output = "";
  for (const stream of [expo.stdout, expo.stderr]) stream?.on("data", (text) => (output += text));
  const [status] = await once(expo, "close");
  if (status !== 0) throw new Error(`expo export failed.\n${output}`);
}
