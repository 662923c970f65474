import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;

export const field = (scope: Scope, label: string): Locator =>
  scope.getByLabel(label, { exact: true });

export const group = (scope: Scope, name: string): Locator =>
  scope.getByRole("group", { name, exact: true });

/** On a tablet's rail, or along the foot of a phone. */
export const navTab = (page: Page, name: string): Locator => page.getByRole("tab", { name });
