import type { Page } from "@playwright/test";
import type { Person } from "./api";
import { field } from "./controls";

/** Signs in through the form, as a person would, and goes on to `path` if one is given. */
export async function signIn(page: Page, person: Person, path = "/"): Promise<void> {
  await page.goto("/");
  await page.getByLabel("Email").fill(person.email);
  const password = field(page, "Password");
  await password.fill(person.password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await password.waitFor({ state: "detached" });
  if (path !== "/") await page.goto(path);
}
