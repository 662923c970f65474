import { build } from "esbuild";
import { ROOT } from "../paths";

/** Bundled CommonJS packages still call `require` for Node's own modules. */
const REQUIRE_SHIM =
  'import { createRequire as __createRequire } from "node:module";' +
  "const require = __createRequire(import.meta.url);";

/** One file with everything but the native SQLite driver, which is the package's one dependency. */
export async function bundleServer(entry: string, outfile: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20.19",
    external: ["better-sqlite3", "pg-native"],
    banner: { js: REQUIRE_SHIM },
    // Node keeps the source text in memory. Names are kept, so that stack traces stay readable.
    minifyWhitespace: true,
    lineLimit: 200,
    logLevel: "warning",
  });
}
