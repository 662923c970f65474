import { mkdirSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import { WEB_DIR } from "../paths";
import { precompress } from "./compress";
import { APP_DIR, expoExport } from "./expo";

export type WebApp = "staff" | "guest";

export interface BuildOptions {
  /** For tests and development: no compression, and two Metro workers. */
  quick?: boolean;
  verbose?: boolean;
}

interface WebExport extends BuildOptions {
  project?: string;
  webDir?: string;
}

export async function exportWeb(
  app: WebApp,
  { quick, verbose, project = APP_DIR, webDir = WEB_DIR }: WebExport,
): Promise<void> {
  // Expo exports only inside its project. A failed export also leaves the last good one serving.
  const staging = join(project, "dist", app);
  const workers = quick ? ["--max-workers", "2"] : [];
  await expoExport(staging, ["--platform", "web", ...workers], {
    env: { TILLHOUSE_APP: app },
    project,
    verbose,
  });
  rmSync(join(staging, "metadata.json"), { force: true });
  if (app === "staff" && project === APP_DIR) {
    // Workbox is slow to load, and most runs have nothing to build.
    const { writeServiceWorker } = await import("./serviceWorker");
    await writeServiceWorker(staging);
  }
  if (!quick) await precompress(staging);

  const folder = join(webDir, app);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(webDir, { recursive: true });
  renameSync(staging, folder);
}
