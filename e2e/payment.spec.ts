import { deviceOptions } from "./support/browser";
import { group } from "./support/controls";
import { NETWORK_ERRORS } from "./support/guard";
import { expectAccessible, screenshots } from "./support/looks";
import { approve, expectBill, expectTakings, keyIn, openTab } from "./support/paying";
import { signIn } from "./support/signIn";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";
import { button, ring, unsentLine } from "./support/till";

test.use({ sampleMenu: true });

const DINNER = { "Fish & Chips": 2, Pilsner: 2, Cola: 1 };

test("three pints for exact cash take four taps, and a double tap pays once", async ({
  api,
  till,
}) => {
  const lastSale = group(till, "Last sale");
  const taps = await countTaps(till, async () => {
    await ring(till, "Pilsner", "Pilsner", "Dry Stout");
    await button(till, "Exact cash").click();
    await expect(lastSale).toContainText("£17.60");
  });
  expect(taps).toBe(4);
  await expect(button(till, "Exact cash")).toBeDisabled();

  await ring(till, "Cola");
  await button(till, "Exact cash").dblclick();
  await expect(lastSale).toContainText("£3.20");
  await expectTakings(api, { cash: 2080, card: 0 });
});

test("change stays in view through the next sale, and can be kept or undone", async ({
  api,
  till,
}) => {
  const lastSale = group(till, "Last sale");
  await ring(till, "Pilsner", "Pilsner", "Dry Stout");
  await button(till, "£20 cash").click();
  await ring(till, "Cola");
  await expect(lastSale).toContainText("£2.40 change");
  await expectAccessible(till);
  await screenshots(till, "pay-last-sale");

  await button(lastSale, "Keep the change").click();
  await expect(lastSale).toContainText("£2.40 tip");
  await expectTakings(api, { cash: 2000 });

  await button(lastSale, "Undo").click();
  await expect(lastSale).toBeHidden();
  await expectTakings(api, { cash: 0 });
  await button(till, "Card").click();
  await button(till, "Approved").click();
  await expect(lastSale).toContainText("Paid by card");
  await expectTakings(api, { cash: 0, card: 1760 });

  // The Cola was never part of it.
  await button(till, "Exact cash").click();
  await expectTakings(api, { cash: 320, card: 1760 });
});

test("offline, cash works and cards say why they do not", async ({ api, guard, till }) => {
  guard.allow(NETWORK_ERRORS);
  await ring(till, "Cola");
  await till.context().setOffline(true);
  await expect(till.getByRole("button", { name: /^Card ?offline/ })).toBeDisabled();
  await screenshots(till, "pay-offline-till");
  await button(till, "Pay…").click();
  await till.getByRole("radio", { name: "Card" }).click();
  await expect(till.getByText("Cards are off until")).toBeVisible();
  await expect(till.getByRole("button", { name: /^Charge/ })).toBeDisabled();
  await till.getByRole("radio", { name: "Cash" }).click();
  await button(till, "£5 cash").click();
  await expect(group(till, "Last sale")).toContainText("£1.80 change");
  await till.context().setOffline(false);
  await expectTakings(api, { cash: 320 });
});

for (const size of ["tablet", "phone"] as const) {
  test.describe(size, () => {
    test.use(deviceOptions(size));

    test("a tab is paid by card and cash, with a tip and without its service", async ({
      api,
      page,
      venue,
    }) => {
      const billId = await openTab(api, { name: "Table 4", servicePercent: 12.5 }, DINNER);
      await signIn(page, venue.owner, `/pay/${billId}`);
      const left = group(page, "Left to pay");
      await expect(left).toContainText("£54.00");
      await button(page, "Remove service").click();
      await expect(left).toContainText("£48.00");

      await keyIn(page, "3000");
      if (size === "phone") await button(page, "Tip").click();
      await button(page, "10%").click();
      if (size === "phone") await button(page, "Done").click();
      await screenshots(page, "pay-card");
      await button(page, "Charge £33.00 to a card").dblclick();
      await expect(page.getByRole("dialog")).toContainText("£33.00");
      await expect(button(page, "Approved")).toBeEnabled();
      await expectAccessible(page);
      await screenshots(page, "pay-standalone");
      await button(page, "Approved").click();
      await expect(left).toContainText("£18.00");

      await page.getByRole("radio", { name: "Cash" }).click();
      await keyIn(page, "2000");
      await expect(group(page, "Change")).toContainText("£2.00");
      await expect(button(page, "Exact cash")).toBeEnabled();
      await expectAccessible(page);
      await screenshots(page, "pay-cash");
      await button(page, "Take £20.00, give £2.00 change").click();
      await expect(group(page, "Last sale")).toContainText("£2.00 change");
      await expectBill(api, billId, {
        status: "closed",
        payments: [
          { method: "card", amount: 3000, tip: 300 },
          { method: "cash", amount: 1800, tip: 0, tendered: 2000 },
        ],
      });
    });
  });
}

test("a part payment is undone, and a paid tab can stay open", async ({ api, page, venue }) => {
  const billId = await openTab(api, { name: "Darts team" }, DINNER);
  await signIn(page, venue.owner, `/pay/${billId}`);
  await page.getByRole("radio", { name: "Cash" }).click();
  await keyIn(page, "1000");
  await button(page, "Take £10.00 cash").dblclick({ delay: 60 });
  await expect(group(page, "Left to pay")).toContainText("£38.00");
  await button(page, "Undo £10.00 cash").click();
  await expect(group(page, "Left to pay")).toContainText("£48.00");

  await page.getByRole("switch", { name: /Keep the tab open/ }).click();
  await button(page, "Exact cash").click();
  await expect(group(page, "Last sale")).toContainText("£48.00");
  await expectBill(api, billId, { status: "open", payments: [{ amount: 1000 }, { amount: 4800 }] });
});

test("a guest's share is paid on its own, without its service, and leads back to the split", async ({
  api,
  page,
  venue,
}) => {
  const billId = await openTab(api, { name: "Table 4", servicePercent: 12.5 }, DINNER);
  await api.put(`/tabs/${billId}/split`, { mode: "equal", ways: 2 });
  await signIn(page, venue.owner, `/pay/${billId}?part=2`);
  await expect(group(page, "Left to pay")).toContainText("£27.00");
  await button(page, "Remove service").click();
  await button(page, "Other").click();
  await page.getByLabel("Tip amount").fill("2");
  await page.getByRole("radio", { name: "Cash" }).click();
  await screenshots(page, "pay-part");
  await button(page, "£30 cash").click();

  await button(page, "Cash, Share 1").click();
  await expect(page.getByRole("dialog")).toContainText("£27.00 in cash");
  await expectAccessible(page);
  await screenshots(page, "pay-part-cash");
  await button(page, "Exact cash").click();
  await expectBill(api, billId, {
    status: "closed",
    payments: [{ amount: 2400, tip: 200, tendered: 3000 }, { amount: 2700 }],
  });
});

test("cash is refused for a tab that another device has just been paid for", async ({
  api,
  page,
  venue,
}) => {
  const billId = await openTab(api, { name: "Quiz table" }, { Pilsner: 2 });
  await signIn(page, venue.owner, `/pay/${billId}`);
  await page.getByRole("radio", { name: "Cash" }).click();
  // The other payment lands while this one is on its way.
  await page.route(
    "**/api/commands",
    async (route) => {
      await api.post("/payments", { tabId: billId, method: "cash", amount: 1180 });
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, "Exact cash").click();
  await expect(page.getByText("Nothing is left to pay")).toBeVisible();
  await button(page, "Close tab").click();
  await expectBill(api, billId, { status: "closed", payments: [{ amount: 1180 }] });
});

test.describe("handheld", () => {
  test.use(deviceOptions("phone"));

  test("a counter sale declined on the payment screen is still there to change", async ({
    api,
    till,
  }) => {
    await button(till, "No table").click();
    await ring(till, "Pilsner");
    await till.getByRole("button", { name: /^Order/ }).click();
    await button(till, "Pay…").click();
    await button(till, "Charge £5.90 to a card").click();
    await button(till, "Declined").click();
    await button(till, "Back").click();
    const showOrder = till.getByRole("button", { name: /^Order/ });
    await expect(unsentLine(till, "1 Pilsner").or(showOrder)).toBeVisible();
    if (await showOrder.isVisible()) await showOrder.click();
    await expect(unsentLine(till, "1 Pilsner")).toBeVisible();
    await button(till, "£10 cash").click();
    await button(till, "Tip: keep the change").click();
    await expect(group(till, "Last sale")).toContainText("£5.90 + £4.10 tip");
    await expectTakings(api, { cash: 1000, card: 0 });
  });
});

test("after thirty seconds, undo needs a manager", async ({ api, server, till }) => {
  await ring(till, "Cola");
  await button(till, "Exact cash").click();
  await expect(group(till, "Last sale")).toBeVisible();
  await expectTakings(api, { cash: 320 });
  await server.advanceMinutes(1);
  await till.reload();
  await ring(till, "Pilsner");
  await button(till, "Undo").click();
  await approve(till, "Wrong bill");
  await expectTakings(api, { cash: 0 });
});

test("a slip on the card keypad is not charged as a tip unasked", async ({ api, page, venue }) => {
  const billId = await openTab(api, { name: "Table 4" }, { Pilsner: 2 });
  await signIn(page, venue.owner, `/pay/${billId}`);
  await keyIn(page, "9999");
  await button(page, "Charge £99.99, with £88.19 tip").click();
  await expect(page.getByRole("dialog")).toContainText("Add a tip of £88.19?");
  await screenshots(page, "pay-large-tip");
  await button(page, "Cancel").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectBill(api, billId, { payments: [] });
});

test("a share's cash sheet says so when another device takes it", async ({ api, page, venue }) => {
  const billId = await openTab(api, { name: "Table 4" }, { Pilsner: 2 });
  await signIn(page, venue.owner, `/split/${billId}`);
  await button(page, "2 ways").click();
  await button(page, "Cash, Share 1").click();
  await expect(page.getByRole("dialog")).toContainText("£5.90 in cash");
  await api.post("/payments", { tabId: billId, method: "cash", amount: 590, splitPart: 1 });
  await expect(page.getByRole("dialog")).toContainText("just paid or changed on another device");
  await screenshots(page, "pay-cash-taken");
});

test("a phone on its side still shows the lines being rung", async ({ till }) => {
  await till.setViewportSize({ width: 844, height: 390 });
  await ring(till, "Pilsner");
  await button(till, "£10 cash").click();
  await ring(till, "Cola");
  await unsentLine(till, "1 Cola").scrollIntoViewIfNeeded();
  await expect(unsentLine(till, "1 Cola")).toBeInViewport({ ratio: 0.9 });
});
