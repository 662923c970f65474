import type { Page } from "@playwright/test";
import type { Bill } from "@tillhouse/core/bills/types";
import { startMailServer, startPrinter } from "../server/test/support/equipment";
import type { Api } from "./support/api";
import { deviceOptions } from "./support/browser";
import { navTab } from "./support/controls";
import { expectAccessible, screenshots } from "./support/looks";
import { approve, deviceIds, expectBill, expectTakings, keyIn, openTab } from "./support/paying";
import { signIn } from "./support/signIn";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";
import { button, lineButton, ring, sentLine, tabButton } from "./support/till";

test.use({ sampleMenu: true });

const DINNER = { "Fish & Chips": 2, Pilsner: 3, Cola: 1 };

async function paidTab(api: Api, name: string, items: Record<string, number>): Promise<string> {
  const tabId = await openTab(api, { name }, items);
  const { balance } = await api.get(`/tabs/${tabId}`);
  await api.post("/payments", { tabId, method: "cash", amount: balance });
  await api.post(`/tabs/${tabId}/close`);
  return tabId;
}

const printout = (page: Page) => page.frameLocator("iframe[title=Printout]").locator("body");

test("a receipt is shown as a code, printed, reprinted as a copy and emailed", async ({
  api,
  till,
}) => {
  await ring(till, "Pilsner");
  await button(till, "£10 cash").click();
  await button(till, "Receipt").click();
  await expect(
    till.getByRole("img", { name: "QR code for this receipt" }).locator("svg"),
  ).toBeVisible();
  await expectAccessible(till);
  await screenshots(till, "pay-receipt");
  await button(till, "Email").click();
  await expect(till.getByText("Email is not set up yet")).toBeVisible();
  await button(till, "Back").click();
  await button(till, "Print").click();
  await expect(printout(till)).toContainText("£10.00 given, £4.10 change");
  await expect(printout(till)).not.toContainText("COPY");
  await button(till, "Receipt").click();
  await button(till, "Print").click();
  await expect(printout(till)).toContainText("COPY");

  const mail = await startMailServer();
  await api.put("/mail", mail.settings);
  await button(till, "Receipt").click();
  await button(till, "Email").click();
  await till.getByLabel("Email address").fill("guest@example.test");
  await button(till, "Send").click();
  await expect.poll(() => mail.letters).toMatchObject([{ to: ["guest@example.test"] }]);
  await mail.close();
});

test("a large bill prints before payment, and then as a VAT invoice", async ({ api, till }) => {
  const printer = await startPrinter();
  await api.patch("/venue", { vatNumber: "GB123456789" });
  await api.post("/printers", {
    name: "Bar",
    host: printer.host,
    port: printer.port,
    deviceIds: await deviceIds(api),
  });
  const billId = await openTab(api, { name: "Office party" }, { "Fish & Chips": 16 });
  await till.goto(`/pay/${billId}`);
  await button(till, "Print bill").click();
  await expect.poll(() => printer.jobs[0]).toContain("This is not a VAT receipt");
  await expectBill(api, billId, { printedAt: expect.any(String) });

  await till.getByRole("button", { name: /^Charge/ }).click();
  await button(till, "Approved").click();
  await button(till, "Receipt").click();
  await button(till, "Add a name and address for VAT").click();
  await till.getByLabel("Customer's name and address").fill("Acme Ltd\n1 High Street");
  await button(till, "Save").click();
  await button(till, "Print").click();
  await expect.poll(() => printer.jobs[1]).toContain("Acme Ltd");
  expect(printer.jobs[1]).not.toContain("COPY");

  await printer.switchOff();
  await button(till, "Receipt").click();
  await button(till, "Print").click();
  await expect(till.getByText(/has not been printed yet.*See Needs attention/)).toBeVisible();
  await till.getByRole("button", { name: /Open Needs attention/ }).click();
  await button(till.getByRole("article", { name: "A receipt did not go out" }), "Dismiss").click();
  await expect(till.getByText("Nothing needs attention")).toBeVisible();
});

test("a payment on a Z-report can no longer be undone, but a later one can", async ({
  api,
  till,
}) => {
  await ring(till, "Pilsner");
  await button(till, "£10 cash").click();
  await expect(button(till, "Undo")).toBeVisible();
  await expectTakings(api, { cash: 590 });
  await api.post("/zreports", {});
  await expect(button(till, "Undo")).toBeHidden();
  await expect(button(till, "Keep the change")).toBeHidden();
  await button(till, "Receipt").click();
  await button(till, "See the bill, refund or correct").click();
  await expect(till.getByText("£4.10 change ·")).toBeVisible();
  await expect(till.getByRole("button", { name: /^(Undo|It was card)/ })).toBeHidden();

  await till.goto(`/bills/${await paidTab(api, "Late", DINNER)}`);
  await expect(button(till, "Undo")).toBeVisible();
});

test("voiding what a guest has paid for warns that they get nothing back", async ({
  api,
  till,
}) => {
  const tabId = await openTab(api, { name: "Party" }, DINNER);
  const cola = (await api.get<Bill>(`/bills/${tabId}`)).lines.find(({ name }) => name === "Cola")!;
  await api.put(`/tabs/${tabId}/split`, {
    mode: "items",
    moves: [{ lineId: cola.id, qty: 1, parts: [2] }],
  });
  await api.post("/payments", { tabId, method: "cash", amount: 320, splitPart: 2 });
  await tabButton(till, "Party").click();
  await sentLine(till, "1 Cola").click();
  await lineButton(till, "Void").click();
  await expect(till.getByText(/^Already paid for\./)).toBeVisible();
  await screenshots(till, "void-paid");
});

test("refunding one line takes six taps and the PIN", async ({ api, page, venue }) => {
  const billId = await paidTab(api, "Birthday", DINNER);
  await signIn(page, venue.owner);
  const taps = await countTaps(page, async () => {
    await navTab(page, "Tabs").click();
    await page.getByRole("button", { name: /^Closed today/ }).click();
    await page.getByRole("button", { name: /^Birthday/ }).click();
    await page.getByRole("checkbox", { name: /Cola/ }).click();
    await button(page, "Refund £3.20").click();
    await approve(page, "Wrong item");
    await expect(page.getByText("Give back £3.20 in cash.")).toBeVisible();
  });
  expect(taps).toBeLessThanOrEqual(6);
  await expectBill(api, billId, {
    refunds: [{ amount: 320, reason: "Wrong item", restock: false }],
  });
  await expect(page.getByRole("checkbox", { name: /Cola/ })).toBeHidden();
});

for (const size of ["tablet", "phone"] as const) {
  test.describe(size, () => {
    test.use(deviceOptions(size));

    test("a bill is corrected, then found by its number a week later and refunded", async ({
      api,
      page,
      server,
      venue,
    }) => {
      const billId = await paidTab(api, "Birthday", DINNER);
      const { number } = await api.get<Bill>(`/bills/${billId}`);
      await signIn(page, venue.owner, `/bills/${billId}`);
      await button(page, "It was card").click();
      await approve(page, "Wrong button pressed");
      await expect(page.getByText("Corrected")).toBeVisible();

      await server.advanceMinutes(7 * 24 * 60);
      await page.goto("/tabs");
      await page.getByRole("searchbox").fill(number);
      await page.getByRole("button", { name: /^Birthday/ }).click();
      await page.getByRole("checkbox", { name: /Pilsner/ }).click();
      await button(page, "Pilsner: more").click();
      await page.getByRole("switch", { name: "Put back in stock" }).click();
      await expectAccessible(page);
      await screenshots(page, "bill-refund");
      await button(page, "Refund £11.80").click();
      await approve(page, "Never arrived");
      await expect(page.getByText("2 refunded")).toBeVisible();

      await button(page, "Refund an amount").click();
      await keyIn(page, "4211");
      await expect(button(page, "No more than £42.10")).toBeDisabled();
      await screenshots(page, "bill-amount");
      await button(page, "All of it").click();
      await button(page, "Refund £42.10").click();
      await approve(page, "Not happy with it");
      await expect(page.getByText("Refunded", { exact: true }).first()).toBeVisible();
      await screenshots(page, "bill-refunded");
      await expectBill(api, billId, {
        refunds: [
          { method: "card", amount: 1180, restock: true },
          { method: "card", amount: 4210 },
        ],
      });
    });
  });
}

test("a walk-out is written off, and an overpayment is handed back", async ({
  api,
  page,
  venue,
}) => {
  const walkOut = await openTab(api, { name: "Table 2", servicePercent: 10 }, DINNER);
  const paidTwice = await paidTab(api, "Table 3", { Pilsner: 1 });
  const late = { offline: true, createdAt: new Date().toISOString() };
  await api.post("/payments", { tabId: paidTwice, method: "cash", amount: 590, ...late });

  await signIn(page, venue.owner, `/bills/${walkOut}`);
  await expect(button(page, "Write off")).toBeVisible();
  await screenshots(page, "bill-open");
  await button(page, "Write off").click();
  await expect(page.getByRole("dialog")).toContainText("Write off £53.90");
  await approve(page, "Walked out");
  await expectBill(api, walkOut, { status: "closed", writeOffs: [{ amount: 5390 }] });

  await page.goto(`/bills/${paidTwice}`);
  await expect(button(page, "Hand back £5.90")).toBeVisible();
  await screenshots(page, "bill-overpaid");
  await button(page, "Hand back £5.90").click();
  await approve(page, "Paid twice");
  await expect(page.getByText("Paid", { exact: true })).toBeVisible();
  await expectTakings(api, { cash: 590 });
});
