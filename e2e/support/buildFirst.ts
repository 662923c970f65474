import { join } from "node:path";
import { bundleServer } from "../../scripts/build/bundleServer";
import { build } from "../../scripts/build/targets";
import { DIST } from "../../scripts/paths";

export const TEST_SERVER_FILE = join(DIST, "test", "server.js");

export const buildTestServer = (): Promise<void> =>
  bundleServer("e2e/support/testServerEntry.ts", TEST_SERVER_FILE);

/** `E2E_BUILD=staff` leaves the other web build as it is, which saves time while editing. */
export default async function buildFirst(): Promise<void> {
  await build({ quick: true }, process.env.E2E_BUILD?.split(","));
  await buildTestServer();
}
