import { join } from "node:path";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { ServerProcess } from "../../../e2e/support/serverProcess";
import { bundleServer } from "../../../scripts/build/bundleServer";
import { DIST } from "../../../scripts/paths";
import { emptyDatabase, onPostgres } from "../../../server/test/support/server";
import { simulate } from "../simulation/simulate";

const file = join(DIST, "simulation", "server.js");
const seed = process.env.SIMULATION_SEED ?? "friday";

beforeAll(() => bundleServer("server/src/cli/main.ts", file));

// On PostgreSQL there are two servers, and each request goes to either.
test("eight devices lose nothing and count nothing twice, whatever fails", async () => {
  const { config, drop } = await emptyDatabase();
  const env = { DATABASE_URL: config.databaseUrl ?? "" };
  const first = new ServerProcess({ file, env });
  const others = onPostgres ? [new ServerProcess({ file, env })] : [];
  onTestFinished(async () => {
    for (const server of [first, ...others]) await server.dispose();
    await drop();
  });
  for (const server of [first, ...others]) await server.start();

  const outcome = await simulate({ seed, servers: [first, ...others], commands: 1000, kills: 2 });

  expect(outcome.faults).toEqual([]);
  expect(outcome.cashRecorded).toBe(outcome.cashTaken);
  for (const met of ["cashTaken", "outages", "restarts", "refused"] as const) {
    expect(outcome[met], met).toBeGreaterThan(0);
  }
  expect([first, ...others].map(({ output }) => output).join()).not.toMatch(/Error/);
}, 300_000);
