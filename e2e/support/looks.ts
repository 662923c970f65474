import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { ROOT } from "../../scripts/paths";
import { type Size, SIZES } from "./browser";

const ALL_SIZES = Object.keys(SIZES) as Size[];

/** Waits until React has drawn what it had to, and whatever is fading or sliding has stopped. */
async function settle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
    const finite = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finite.map((animation) => animation.finished));
  });
}

/** Fails on anything that axe rates serious or critical, naming the elements. */
export async function expectAccessible(page: Page): Promise<void> {
  await settle(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(serious).toEqual([]);
}

/** Runs `check` at each size, light and dark, then puts the page back as it was. */
export async function inEveryLook(
  page: Page,
  check: (look: string) => Promise<unknown>,
  sizes: Size[] = ALL_SIZES,
): Promise<void> {
  const viewport = page.viewportSize();
  const wasDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  for (const size of sizes) {
    await page.setViewportSize(SIZES[size]);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await check(`${size}-${colorScheme}`);
    }
  }
  if (viewport) await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: wasDark ? "dark" : "light" });
}

/**
 * Saves `screenshots/<name>-<size>-<scheme>.png` when SCREENSHOTS is set, to `all` or to sizes
 * such as `tablet,phone`. Otherwise it does nothing, so calls can stay in tests.
 */
export async function screenshots(page: Page, name: string): Promise<void> {
  const wanted = process.env.SCREENSHOTS;
  if (!wanted) return;
  await inEveryLook(
    page,
    (look) => page.screenshot({ path: join(ROOT, "screenshots", `${name}-${look}.png`) }),
    ALL_SIZES.filter((size) => wanted === "all" || wanted.split(",").includes(size)),
  );
}
