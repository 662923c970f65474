import { expect, type Page } from "@playwright/test";
import type { Bill } from "@tillhouse/core/bills/types";
import { type Api, OWNER_PIN } from "./api";
import { group } from "./controls";
import { button } from "./till";

export async function productId(api: Api, name: string): Promise<string> {
  const products = await api.list("/products");
  return products.find((product) => product.name === name)!.id;
}

/** Order lines from the sample pub, such as `{ Pilsner: 2 }`. */
export const linesOf = (api: Api, items: Record<string, number>) =>
  Promise.all(
    Object.entries(items).map(async ([name, qty]) => ({
      productId: await productId(api, name),
      qty,
    })),
  );

export async function openTab(api: Api, tab: object, items: Record<string, number>) {
  const { id } = await api.post("/tabs", tab);
  await api.post("/orders", { channel: "till", tabId: id, lines: await linesOf(api, items) });
  return id;
}

export async function keyIn(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await button(group(page, "Keypad").last(), digit).click();
}

/** Gives the reason, then the owner's PIN from the keyboard. */
export async function approve(page: Page, reason: string): Promise<void> {
  await button(page, reason).click();
  await page.keyboard.type(OWNER_PIN);
}

/** Waits for the server's copy of a bill, since a till shows cash as done before sending it. */
export const expectBill = (api: Api, billId: string, shape: Record<string, unknown>) =>
  expect.poll(() => api.get<Bill>(`/bills/${billId}`)).toMatchObject(shape);

export async function expectTakings(api: Api, byMethod: Record<string, number>): Promise<void> {
  const day = (offset: number) => new Date(Date.now() + offset * 864e5).toISOString().slice(0, 10);
  await expect
    .poll(() => api.get(`/reports/sales?from=${day(-2)}&to=${day(2)}`))
    .toMatchObject({ byMethod });
}

/** Links every device that has signed in so far to the terminal at `url`. */
export async function linkTerminal(api: Api, url: string): Promise<void> {
  await api.post("/terminals", { name: "Bar terminal", url, deviceIds: await deviceIds(api) });
}

export const deviceIds = async (api: Api): Promise<string[]> =>
  (await api.list("/devices")).map(({ id }) => id);
