import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { freePort } from "../e2e/support/serverProcess";
import { APP_DIR, EXPO_CLI, EXPO_ENV } from "./build/expo";
import { createProxy } from "./dev/proxy";
import { ROOT } from "./paths";
import { MODES } from "./standIn/standIn";

const SETUP_CODE = "dev";
const port = Number(process.env.PORT ?? 4000);
const [apiPort, metroPort] = [await freePort(), await freePort()];

/** Receipts under /r are pages of the server's own. */
const FOR_THE_SERVER = /^\/(api|r|stand-in)\//;
const proxy = createProxy((path) => (FOR_THE_SERVER.test(path) ? apiPort : metroPort));
await once(proxy.listen(port, "127.0.0.1"), "listening");

/** Each lives as long as this process does, and the end of either ends all. */
function run(args: string[], cwd: string, env: NodeJS.ProcessEnv): void {
  const child = spawn(process.execPath, args, {
    cwd,
    env,
    stdio: ["ignore", "inherit", "inherit"],
  });
  child.on("exit", (status) => process.exit(status ?? 1));
  process.on("exit", () => child.kill());
}
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(0));

const tsx = fileURLToPath(import.meta.resolve("tsx/cli"));
run([tsx, "watch", "--clear-screen=false", "scripts/dev/api.ts"], ROOT, {
  ...process.env,
  API_PORT: String(apiPort),
  SETUP_CODE,
});
// Headless, Expo does not download its desktop debugger.
run([EXPO_CLI, "start", "--localhost", "--port", String(metroPort)], APP_DIR, {
  ...EXPO_ENV,
  EXPO_UNSTABLE_HEADLESS: "1",
});

for (const probe of [`${apiPort}/api/health`, `${metroPort}/status`]) {
  while (!(await fetch(`http://localhost:${probe}`).catch(() => false))) await pause(250);
}

const url = `http://127.0.0.1:${port}`;
console.log(`
  Set up a venue     ${url}/setup?code=${SETUP_CODE}
  Switch the server  curl -X POST ${url}/stand-in/<${MODES.join("|")}>

The data is in memory: saving a file of the server or of core starts it empty again.
`);
