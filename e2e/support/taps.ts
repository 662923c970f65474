import type { Page } from "@playwright/test";

/** How many times the screen is touched or clicked during `steps`. A drag counts as one. */
export async function countTaps(page: Page, steps: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener("pointerdown", () => seen.taps++, { capture: true });
    return seen;
  });
  await steps();
  return counter.evaluate((seen) => seen.taps);
}
