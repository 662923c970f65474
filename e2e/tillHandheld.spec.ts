import type { Locator } from "@playwright/test";
import { deviceOptions } from "./support/browser";
import { navTab } from "./support/controls";
import { expectAccessible, screenshots } from "./support/looks";
import { expect, test } from "./support/test";
import {
  button,
  category,
  lineButton,
  ring,
  send,
  sentLine,
  tableTile,
  tile,
  totals,
  unsentLine,
} from "./support/till";

test.use({ sampleMenu: true, ...deviceOptions("phone") });

test("a waiter takes a table's order, a round again and a sale with no table", async ({
  till: phone,
  api,
}) => {
  const order = phone.getByRole("button", { name: /^Order/ });
  await tableTile(phone, "4").click();
  await tile(phone, "Pilsner").tap();
  await tile(phone, "Pilsner").tap();
  await lineButton(phone, "Half").click();
  await category(phone, "Mains").click();
  await ring(phone, "Ribeye Steak");
  await button(phone, "Medium").click();
  await button(phone, "Add · £24.00").click();
  await expect(order).toBeInViewport({ ratio: 1 });
  await expect(order).toContainText("£33.00");
  await screenshots(phone, "handheld-menu");

  await button(phone, "Tables").click();
  await expect(tableTile(phone, "4")).toContainText("3 not sent");
  await tableTile(phone, "4").click();
  await order.click();
  await expect(unsentLine(phone, "1 Pilsner, Half")).toBeVisible();
  await expectAccessible(phone);
  await send(phone);
  await expect(tableTile(phone, "4")).toHaveAccessibleName("Table 4, £33.00");
  await expect
    .poll(() => api.list("/orders"))
    .toMatchObject([{ channel: "handheld", total: 3300 }]);

  await tableTile(phone, "4").click();
  await phone.getByRole("button", { name: /^Same again/ }).click();
  await send(phone);
  await expect(tableTile(phone, "4")).toContainText("£42.00");

  await button(phone, "Named tab").click();
  await phone.keyboard.type("Quiz table");
  await button(phone, "Guests: more").click();
  await button(phone, "Open tab").click();
  await ring(phone, "Chips");
  await send(phone);
  await expectAccessible(phone);
  await screenshots(phone, "handheld-tables");
  await phone.getByRole("button", { name: /^Quiz table/ }).click();
  await order.click();
  await expect(sentLine(phone, "1 Chips")).toBeVisible();
  await expect(phone.getByText(/^1 guest/)).toBeVisible();

  await button(phone, "Tables").click();
  await button(phone, "No table").click();
  await ring(phone, "Chips");
  await order.click();
  await expect(totals(phone)).toHaveText("Total£4.50");
  await screenshots(phone, "handheld-counter");
  await button(phone, "£5 cash").click();
  await expect(phone.getByRole("region", { name: "Menu" })).toContainText("£0.50 change");
});

test("Back steps from the order to the menu to the tables, and only then leaves the till", async ({
  till: phone,
}) => {
  const order = phone.getByRole("button", { name: /^Order/ });
  const picker = phone.getByRole("heading", { name: "Pick a table" });
  const goBackTo = async (shown: Locator) => {
    await phone.goBack();
    await expect(shown).toBeVisible();
  };
  await navTab(phone, "Kitchen").click();
  await navTab(phone, "Till").click();
  await tableTile(phone, "4").click();
  await button(phone, "Tables").click();
  await tableTile(phone, "4").click();
  await ring(phone, "Pilsner");
  await category(phone, "Mains").click();
  await ring(phone, "Ribeye Steak");
  await expect(phone.getByRole("dialog")).toBeVisible();
  await phone.goBack();
  await expect(phone.getByRole("dialog")).toBeHidden();

  await order.click();
  await button(phone, "Pay").click();
  await expect(phone).toHaveURL(/\/pay\//);
  await goBackTo(button(phone, "Add items"));
  await goBackTo(order);
  await goBackTo(picker);
  await phone.goBack();
  await expect(phone).toHaveURL("/kitchen");
});
