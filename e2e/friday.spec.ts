import type { Page } from "@playwright/test";
import { Api, credentials, hire } from "./support/api";
import { group } from "./support/controls";
import { NETWORK_ERRORS } from "./support/guard";
import { screenshots } from "./support/looks";
import { offlineBanner } from "./support/outage";
import { approve } from "./support/paying";
import { SETUP_CODE } from "./support/serverProcess";
import { expect, test } from "./support/test";
import {
  button,
  category,
  lineButton,
  ring,
  send,
  sentLine,
  tabButton,
  tableTile,
  totals,
} from "./support/till";

// Happy hour takes 20% off Pale Ale and Best Bitter until 19:00.
test.use({ startTime: "2027-01-08T18:12:00Z" });

async function takeOrder(phone: Page, table: string, drinks: string[], mains: string[] = []) {
  await tableTile(phone, table).click();
  await category(phone, "Favourites").click();
  await ring(phone, ...drinks);
  await category(phone, "Mains").click();
  await ring(phone, ...mains);
  await send(phone);
}

test("a whole Friday, from set-up to Z-report, with the server dying in the middle", async ({
  page: till,
  server,
  guard,
  openDevice,
}) => {
  test.slow();
  guard.allow(NETWORK_ERRORS);
  const owner = credentials();
  await test.step("set up the sample pub", async () => {
    await till.goto(`/setup?code=${SETUP_CODE}`);
    await till.getByLabel("Venue name").fill("The Test Arms");
    await till.getByLabel("Your name").fill("Landlord");
    await till.getByLabel("Email").fill(owner.email);
    await till.getByLabel("Password").fill(owner.password);
    await till.getByLabel("PIN").fill("1234");
    await till.getByRole("radio", { name: "Live" }).click();
    await button(till, "Create venue").click();
    await button(till, "Load a sample pub").click();
  });

  const { token } = await new Api(server.url).post<{ token: string }>("/auth/login", owner);
  const api = new Api(server.url, token);
  const inside = await openDevice({
    size: "phone",
    as: await hire(api, "Inside", "staff", "2222"),
  });
  const garden = await openDevice({
    size: "phone",
    as: await hire(api, "Garden", "staff", "3333"),
  });
  const kitchen = await openDevice({ as: await hire(api, "Kitchen", "kitchen", "4444") });
  const tickets = kitchen.getByTestId("ticket");
  await button(kitchen, "Food").click();

  await test.step("early doors", async () => {
    await ring(till, "Pale Ale", "Pale Ale", "Cola");
    await button(till, "£20 cash").click();
    await expect(till.getByText("£7.84 change")).toBeVisible();
    await takeOrder(
      inside,
      "4",
      ["Pale Ale", "Pale Ale", "Rioja"],
      ["Fish & Chips", "Mushroom Risotto"],
    );
    await takeOrder(garden, "9", ["Pilsner", "Pilsner"], ["Chips", "Chips"]);
    await takeOrder(garden, "2", ["Gin & Tonic", "Prosecco"]);
    await expect(tickets).toHaveText([/Table 4/, /Table 9/]);
    await tickets.first().click();
    await expect(tickets.first()).toContainText("In progress");
    await tickets.first().click();
    await expect(inside.getByText(/^Ready for Table 4/)).toBeVisible();
    await tabButton(till, "Table 4").click();
    await ring(till, "Sticky Toffee Pudding", "Sticky Toffee Pudding");
    await screenshots(till, "friday-till");
    await screenshots(garden, "friday-handheld");
    await send(till);
  });

  await test.step("the server dies, and service goes on", async () => {
    await expect(tickets).toHaveCount(2);
    await server.kill();
    await expect(offlineBanner(till)).toBeVisible();
    await tabButton(till, "Table 9").click();
    await sentLine(till, "2 Chips").click();
    await lineButton(till, "Void").click();
    await till.getByRole("button", { name: /^Void 1/ }).click();
    await approve(till, "Sent back");
    await expect(totals(till)).toContainText("£16.30");
    await tabButton(till, "Counter").click();
    await ring(till, "Dry Stout", "Dry Stout");
    await expect(till.getByRole("button", { name: /^Card/ })).toBeDisabled();
    await screenshots(till, "friday-offline");
    await button(till, "Exact cash").click();
    await takeOrder(garden, "9", [], ["Fish & Chips"]);
    await expect(kitchen.getByText(/^These tickets are as they stood/)).toBeVisible();

    await server.start();
    await expect(tabButton(till, "Table 9")).toContainText("£32.80");
    await expect(tickets).toHaveText([/1 voided/, /Sticky Toffee/, /Fish & Chips/]);
  });

  await test.step("everyone pays", async () => {
    await tabButton(till, "Table 4").click();
    await button(till, "Split").click();
    await till.getByRole("radio", { name: "By item" }).click();
    for (const name of ["Rioja", "Mushroom Risotto", "Sticky Toffee Pudding"]) {
      await till.getByTestId("split-item").filter({ hasText: name }).getByRole("button").click();
    }
    await button(till, "Move to Guest B").click();
    await button(till, "Card, Guest B").click();
    await button(till, "Approved").click();
    await expect(group(till, "Guest B")).toContainText("£29.70");
    await screenshots(till, "friday-split");
    await button(till, "Cash, Guest A").click();
    await button(till, "Exact cash").click();

    for (const table of ["9", "2"]) {
      await tableTile(garden, table).click();
      await garden.getByRole("button", { name: /^Order/ }).click();
      await button(garden, "Pay").click();
      await garden.getByRole("radio", { name: "Card" }).click();
      await garden.getByRole("button", { name: /^(Take|Charge) £/ }).click();
      await button(garden, "Approved").click();
      await expect(tableTile(inside, table)).toContainText("seats");
    }
  });

  await test.step("close the day", async () => {
    await till.goto("/manage/reports");
    await expect(group(till, "Gross sales")).toContainText("£134.92");
    await screenshots(till, "friday-reports");
    await button(till, "Cash-up").click();
    await button(till, "Close the day").click();
    await button(till, "Make the Z-report").click();
    await till.getByRole("button", { name: /Z-report 1/ }).click();
    await screenshots(till, "friday-z-report");
    expect(await api.list("/zreports")).toMatchObject([
      { grossSales: 13_492, discounts: 448, byMethod: { cash: 5672, card: 7820, online: 0 } },
    ]);
    expect(await api.list("/attention")).toEqual([]);
  });
});
