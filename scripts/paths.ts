import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const DIST = join(ROOT, "dist");
export const WEB_DIR = join(DIST, "web");
export const COMMAND_FILE = join(DIST, "server", "tillhouse.js");
