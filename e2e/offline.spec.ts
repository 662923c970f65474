import { appendFileSync, cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import type { Bill } from "@tillhouse/core/bills/types";
import type { Table } from "@tillhouse/core/venue/types";
import { WEB_DIR } from "../scripts/paths";
import { type Api, OWNER_PIN, signUpVenue } from "./support/api";
import { NETWORK_ERRORS } from "./support/guard";
import { expectAccessible, screenshots } from "./support/looks";
import {
  cutNetwork,
  offlineBanner,
  restoreNetwork,
  syncPill,
  untilInstalled,
} from "./support/outage";
import { approve, expectBill, expectTakings, openTab } from "./support/paying";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";
import { TestServer } from "./support/testServer";
import {
  button,
  handOver,
  lineButton,
  pickTable,
  ring,
  send,
  sentLine,
  tabButton,
  unsentLine,
} from "./support/till";

test.use({ sampleMenu: true });
test.beforeEach(({ guard }) => guard.allow(NETWORK_ERRORS));

async function sellForCash(page: Page, product: string) {
  await ring(page, product);
  await button(page, "Exact cash").click();
  await expect(unsentLine(page, `1 ${product}`)).toBeHidden();
}

async function openTabAt(api: Api, table: string, name: string, items: Record<string, number>) {
  const tables = await api.list<Table>("/tables");
  return openTab(api, { name, tableId: tables.find(({ label }) => label === table)?.id }, items);
}

test.describe("at lunchtime", () => {
  test.use({ startTime: "2026-07-06T12:00:00Z" });

  for (const outage of ["the network is off", "the server is down"]) {
    test(`acceptance 10: offline cash sale, when ${outage} @acceptance`, async ({
      server,
      api,
      openDevice,
    }) => {
      await openTabAt(api, "4", "Table 4", { Rioja: 1 });
      const till = await openDevice();
      await expect(tabButton(till, "Table 4")).toContainText("£7.20");
      await untilInstalled(till);
      if (outage === "the network is off") await till.context().setOffline(true);
      else await server.kill();

      await sellForCash(till, "Pilsner");
      await expect(offlineBanner(till)).toContainText("1 sale is saved here");
      await screenshots(till, "offline-till");

      await till.goto("/attention");
      await expect(till.getByText("1 sale is saved here, waiting to be sent")).toBeVisible();
      await till.goto("/");
      await till.reload();
      await handOver(till, OWNER_PIN);
      await expect(tabButton(till, "Table 4")).toContainText("£7.20");
      await sellForCash(till, "Cola");
      await expect(offlineBanner(till)).toContainText("2 sales are saved here");
      await expect(syncPill(till)).toHaveText("2 queued");
      await expect(till.getByRole("button", { name: /^Card/ })).toBeDisabled();
      await expectAccessible(till);

      await server.start();
      await restoreNetwork(till);
      await till.goto("/manage/reports");
      await expect(till.getByRole("group", { name: "Gross sales" })).toContainText("£9.10");
    });
  }
});

test("every address opens offline, and a tab is voided, split and closed there", async ({
  api,
  openDevice,
}) => {
  const id = await openTabAt(api, "4", "Table 4", { Rioja: 1, Cola: 1 });
  const till = await openDevice();
  await untilInstalled(till);
  await expect(tabButton(till, "Table 4")).toContainText("£10.40");
  await cutNetwork(till);

  const billPages = ["pay", "split", "bills"].map((page) => `/${page}/${id}`);
  for (const path of ["/tabs", "/kitchen", "/bookings", "/manage/staff", ...billPages, "/"]) {
    await till.goto(path);
    await expect(offlineBanner(till), path).toBeVisible();
    await screenshots(till, `offline-${path.split("/")[1]}`);
  }
  await tabButton(till, "Table 4").click();
  await sentLine(till, "1 Cola").click();
  await lineButton(till, "Void").click();
  await approve(till, "Sent back");
  await expect(tabButton(till, "Table 4")).toContainText("£7.20");
  await button(till, "Split").click();
  await button(till, "2 ways").click();
  for (const share of ["Share 1", "Share 2"]) {
    await button(till, `Cash, ${share}`).click();
    await till
      .getByRole("dialog")
      .getByRole("button", { name: /^Exact/ })
      .click();
    await expect(till.getByRole("dialog")).toBeHidden();
  }
  await expect(tabButton(till, "Counter")).toBeVisible();
  await expect(tabButton(till, "Table 4")).toBeHidden();

  await restoreNetwork(till);
  await expectBill(api, id, {
    status: "closed",
    voids: [{ amount: 320 }],
    payments: [{ amount: 360 }, { amount: 360 }],
  });
});

test("two windows of one browser share a queue and a receipt counter", async ({ api, till }) => {
  await untilInstalled(till);
  await cutNetwork(till);
  const second = await till.context().newPage();
  await second.goto("/");
  await sellForCash(till, "Pilsner");
  await sellForCash(second, "Cola");
  await sellForCash(till, "Chips");
  await expect(offlineBanner(second)).toContainText("3 sales are saved here");

  await restoreNetwork(till);
  await expectTakings(api, { cash: 590 + 320 + 450 });
  const numbers = (await api.list<Bill>("/bills")).map(({ number }) => number);
  expect(numbers.sort()).toEqual(["B-1", "B-2", "B-3"]);
});

test("a sale that cannot be stored says so, and stays on the till", async ({ api, till }) => {
  await ring(till, "Pilsner");
  const storage = await till.evaluateHandle(() => {
    const state = { full: true };
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (state.full) throw new DOMException("Full", "QuotaExceededError");
      return put.apply(this, args);
    };
    return state;
  });
  await button(till, "Exact cash").click();
  await expect(till.getByText(/storage is full or blocked/)).toBeVisible();
  await expect(unsentLine(till, "1 Pilsner")).toBeVisible();

  await storage.evaluate((state) => (state.full = false));
  await button(till, "Exact cash").click();
  await expectTakings(api, { cash: 590 });
});

test("a slow server shows a spinner, and the till carries on", async ({ api, till }) => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await till.context().route("**/api/commands", (route) => released.then(() => route.continue()));
  await sellForCash(till, "Pilsner");
  const spinner = till.getByRole("progressbar", { name: "Waiting for the server" });
  await expect(spinner).toBeVisible();
  await screenshots(till, "slow-server");
  await sellForCash(till, "Cola");

  release();
  await expect(spinner).toBeHidden();
  await expectTakings(api, { cash: 910 });
});

test("clashes from an outage are listed with their fixes, on any device", async ({
  api,
  till,
  openDevice,
}) => {
  const darts = await openTabAt(api, "1", "Darts team", { Cola: 1 });
  const quiz = await openTabAt(api, "2", "Quiz table", { Cola: 1 });
  await expect(tabButton(till, "Quiz table")).toContainText("£3.20");

  await cutNetwork(till);
  await ring(till, "Rioja");
  await pickTable(till, "4");
  await send(till);
  await tabButton(till, "Darts team").click();
  await ring(till, "Pilsner", "Pilsner", "Chips");
  await send(till);
  await tabButton(till, "Quiz table").click();
  await button(till, "Pay").click();
  await till.getByRole("button", { name: /^Exact/ }).click();
  await expect(offlineBanner(till)).toContainText("3 sales");
  await openTabAt(api, "4", "The Patels", { Cola: 1 });
  for (const tabId of [darts, quiz]) {
    await api.post("/payments", { tabId, method: "cash", amount: 320 });
    await api.post(`/tabs/${tabId}/close`);
  }
  await restoreNetwork(till);
  await expect(till.getByText("Darts team is already closed. See Needs attention.")).toBeVisible();

  const manager = await openDevice();
  await expect(syncPill(manager)).toHaveText("Check 3");
  await syncPill(manager).click();
  const card = (title: string) => manager.getByRole("article", { name: title });
  await expect(card("A round was not added")).toContainText("2 × Pilsner");
  await expectAccessible(manager);
  await screenshots(manager, "needs-attention");

  await button(card("A round was not added"), "Move to a new tab").click();
  await button(card("Two tabs on one table"), "Merge the tabs").click();
  await expect(manager.getByRole("article")).toHaveCount(1);
  await tabButton(till, "Darts team").click();
  await expect(sentLine(till, "2 Pilsner")).toBeVisible();
  await expect(tabButton(till, "The Patels")).toContainText("£10.40");

  await button(card("A bill was paid twice"), "Hand back £3.20 cash").click();
  await manager.getByRole("dialog").waitFor();
  await manager.keyboard.type("1234");
  await expect(manager.getByText("Nothing needs attention")).toBeVisible();
  await screenshots(manager, "needs-attention-empty");
  await expectTakings(api, { cash: 640 });
  const decisions = await api.list<{ action: string }>("/audit");
  expect(decisions.map(({ action }) => action)).toEqual(
    expect.arrayContaining(["attention.moved", "attention.merged", "attention.refunded"]),
  );
});

test("the installed app leaves the server's pages alone, and a new version waits", async ({
  browser,
}) => {
  const webDir = mkdtempSync(join(tmpdir(), "tillhouse-web-"));
  cpSync(WEB_DIR, webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await new TestServer({ WEB_DIR: webDir }).start();
  const page = await browser.newPage({ baseURL: server.url });
  try {
    const { api, owner } = await signUpVenue(server.url);
    await api.post("/sample-menu");
    await signIn(page, owner);
    await untilInstalled(page);
    const devTools = await page.context().newCDPSession(page);
    expect((await devTools.send("Page.getAppManifest")).errors).toEqual([]);
    for (const path of ["/api/health", "/r/unknown", "/guest/"]) {
      expect((await page.goto(path))?.fromServiceWorker(), path).toBe(false);
    }
    expect((await page.goto("/"))?.fromServiceWorker()).toBe(true);

    await page.route("**/api/commands", (route) => route.abort());
    await sellForCash(page, "Pilsner");
    await ring(page, "Cola");
    const started = await page.evaluate(() => performance.timeOrigin);
    appendFileSync(join(webDir, "staff", "sw.js"), "\n// The next version.");
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await syncPill(page).click();
    await expect(page.getByText("A new version is ready")).toBeVisible();
    expect(await page.evaluate(() => performance.timeOrigin)).toBe(started);

    await Promise.all([page.waitForEvent("load"), button(page, "Update").click()]);
    await page.unrouteAll();
    await expectTakings(api, { cash: 590 });
    await page.getByRole("tab", { name: "Till" }).click();
    await expect(unsentLine(page, "1 Cola")).toBeVisible();
  } finally {
    await page.close();
    await server.dispose();
    rmSync(webDir, { recursive: true });
  }
});
