import { expect, type Locator, type Page } from "@playwright/test";

export const offlineBanner = (page: Page): Locator =>
  page.getByRole("status").filter({ hasText: /^Offline\./ });

export const syncPill = (page: Page): Locator =>
  page.getByRole("button", { name: /Open Needs attention$/ });

/** Until the service worker holds the app, a reload needs the server. */
export async function untilInstalled(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

export async function cutNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
}

/** Resolves once the device is back and its queue has been sent. */
export async function restoreNetwork(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await expect(syncPill(page)).toHaveAccessibleName(/^(Synced|Check \d+)/);
  await expect(offlineBanner(page)).toBeHidden();
}
