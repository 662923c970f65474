import { join } from "node:path";
import { APP_DIR, expoExport } from "./build/expo";

// Bundles only JavaScript, so it needs no SDK. It catches imports that only a browser accepts.
await expoExport(
  join(APP_DIR, "dist", "native"),
  ["--platform", "android", "--platform", "ios", "--no-bytecode", "--no-minify"],
  { env: { TILLHOUSE_APP: "staff" } },
);
console.log("The Android and iOS bundles build.");
