import { createHash } from "node:crypto";
import { test as base, chromium, expect } from "@playwright/test";
import { signUpVenue } from "./support/api";
import { chromiumOptions } from "./support/browser";
import { type Caddy, startCaddy } from "./support/caddy";
import { Guard, NETWORK_ERRORS } from "./support/guard";
import { signIn } from "./support/signIn";
import { TestServer } from "./support/testServer";

const test = base.extend<{ server: TestServer; caddy: Caddy }>({
  server: async ({}, use) => {
    const server = await new TestServer({ TRUST_PROXY: "true" }).start();
    await use(server);
    await server.dispose();
  },
  caddy: async ({ server }, use) => {
    const caddy = await startCaddy(server.url);
    await use(caddy);
    await caddy.stop();
  },
  // Trusts this one certificate, as a tablet with the root installed would.
  context: async ({ caddy }, use) => {
    const { publicKey } = await caddy.call("/api/health");
    const pin = createHash("sha256").update(publicKey).digest("base64");
    const { args, ...options } = chromiumOptions();
    const browser = await chromium.launch({
      ...options,
      args: [...args!, `--ignore-certificate-errors-spki-list=${pin}`],
    });
    await use(await browser.newContext({ baseURL: caddy.url }));
    await browser.close();
  },
});

test("through Caddy, events arrive as they happen and the till opens with the server down", async ({
  server,
  caddy,
  page,
}) => {
  const guard = new Guard(caddy.url);
  guard.watch(page.context());
  const { api, owner } = await signUpVenue(server.url);
  const category = await api.post("/categories", { name: "Beer" });
  await api.post("/products", { categoryId: category.id, name: "Mild", price: 400 });
  await signIn(page, owner);

  // Read from the stream itself, since the app's poll would hide a proxy that held events back.
  const stream = await page.evaluateHandle(async (token) => {
    const reply = await fetch("/api/events", { headers: { authorization: `Bearer ${token}` } });
    return reply.body!.pipeThrough(new TextDecoderStream()).getReader();
  }, api.token);
  await api.post("/products", { categoryId: category.id, name: "Porter", price: 500 });
  await stream.evaluate(async (reader) => {
    for (let text = ""; !text.includes("Porter");) {
      const { value, done } = await reader.read();
      if (done) throw new Error("The stream ended.");
      text += value;
    }
    await reader.cancel();
  });
  const tile = page.getByRole("button", { name: /^Porter/ });
  await expect(tile).toBeVisible();

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  guard.allow(NETWORK_ERRORS, /status of 502/);
  await server.kill();
  await page.reload();
  await expect(tile).toBeVisible();
  await expect(page.getByText(/^Offline/).first()).toBeVisible();
  expect(guard.faults()).toEqual([]);
});

test("through Caddy, wrong passwords lock out one device, whatever address it claims", async ({
  server,
  caddy,
}) => {
  const { owner } = await signUpVenue(server.url);
  const logIn = async (from: string, password: string, claimed: string) => {
    const body = { email: owner.email, password };
    const headers = { "x-forwarded-for": claimed };
    return (await caddy.call("/api/auth/login", { from, headers, body })).status;
  };

  for (let tries = 0; tries < 12; tries++) await logIn("127.0.0.2", "wrong", `127.0.1.${tries}`);
  expect(await logIn("127.0.0.2", owner.password, "127.0.0.3")).toBe(429);
  expect(await logIn("127.0.0.3", owner.password, "127.0.0.2")).toBeLessThan(300);
});
