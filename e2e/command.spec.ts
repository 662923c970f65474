import { spawnSync } from "node:child_process";
import { test as base, expect } from "@playwright/test";
import { COMMAND_FILE } from "../scripts/paths";
import { Api, signUpVenue } from "./support/api";
import { ServerProcess, SETUP_CODE } from "./support/serverProcess";

const test = base.extend<{ server: ServerProcess }>({
  server: async ({}, use) => {
    const server = await new ServerProcess().start();
    await use(server);
    await server.dispose();
  },
});

function tillhouse(server: ServerProcess, args: string[], env = {}) {
  return spawnSync(process.execPath, [COMMAND_FILE, ...args], {
    env: { DATA_DIR: server.dataDir, ...env },
    encoding: "utf8",
    timeout: 30_000,
  });
}

test("tillhouse prints the set-up link, and names the cause when it cannot start", async ({
  server,
}) => {
  await expect.poll(() => server.output).toContain(`${server.url}/setup?code=${SETUP_CODE}`);
  const failure = (cause: RegExp) => ({ status: 1, stderr: expect.stringMatching(cause) });

  expect(tillhouse(server, [], { PORT: new URL(server.url).port })).toMatchObject(
    failure(/something else is using it/),
  );
  expect(tillhouse(server, [], { PORT: "many" })).toMatchObject(failure(/PORT must be/));
  expect(tillhouse(server, ["bakcup"])).toMatchObject(failure(/unknown command.*\n.*backup/));
});

test("backup works beside a running server, and restore once it has been killed", async ({
  server,
}) => {
  const { api } = await signUpVenue(server.url);
  await api.post("/categories", { name: "Kept" });
  const file = tillhouse(server, ["backup"]).stdout.replace("Backed up to", "").trim();
  await api.post("/categories", { name: "Later" });

  expect(tillhouse(server, ["restore", file]).stderr).toContain("in use");
  await server.kill();
  const replaced = /kept as (.+)/.exec(tillhouse(server, ["restore", file]).stdout)![1];
  await server.start();
  expect(await api.list("/categories")).toMatchObject([{ name: "Kept" }]);

  await server.kill("SIGTERM");
  expect(tillhouse(server, ["restore", replaced]).status).toBe(0);
  await server.start();
  expect(await api.list("/categories")).toHaveLength(2);
});

test("reset-password lets a locked-out owner in, and ends the old password and sessions", async ({
  server,
}) => {
  const { api, owner } = await signUpVenue(server.url);
  const logIn = async (password: string) =>
    (await new Api(server.url).request("POST", "/auth/login", { email: owner.email, password }))
      .status;

  expect(tillhouse(server, ["reset-password", "nobody@example.test"]).stderr).toContain("Nobody");
  const password = /is now: (\S+)/.exec(
    tillhouse(server, ["reset-password", owner.email]).stdout,
  )![1];

  expect(await logIn(owner.password)).toBe(401);
  expect(await logIn(password)).toBeLessThan(300);
  expect((await api.request("GET", "/categories")).status).toBe(401);
});
