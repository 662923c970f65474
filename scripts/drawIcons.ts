// Draws the installed app's icons from app/public/icon.svg. Run it after changing that picture:
//   npx tsx scripts/drawIcons.ts
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../e2e/support/browser";
import { ROOT } from "./paths";

const PUBLIC_DIR = join(ROOT, "app", "public");
const svg = readFileSync(join(PUBLIC_DIR, "icon.svg"), "utf8");
const [, ground] = /<rect[^>]* fill="([^"]+)"/.exec(svg) ?? [];

const browser = await chromium.launch(chromiumOptions());
for (const size of [192, 512]) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  // Square to the edges: each system cuts its own shape out of it.
  await page.setContent(`<body style="margin:0;background:${ground}">${svg}</body>`);
  await page.screenshot({ path: join(PUBLIC_DIR, `icon-${size}.png`) });
}
await browser.close();
