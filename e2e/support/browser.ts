import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

export const SIZES = {
  tablet: { width: 1280, height: 800 },
  smallTablet: { width: 1024, height: 768 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

export type Size = keyof typeof SIZES;

/** For `test.use(deviceOptions("phone"))`. */
export function deviceOptions(size: Size): BrowserContextOptions {
  return { viewport: SIZES[size], hasTouch: true, locale: "en-GB", timezoneId: "Europe/London" };
}

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .flatMap((name) => (process.env.PATH ?? "").split(delimiter).map((dir) => join(dir, name)))
      .find((path) => existsSync(path));
  if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      // No other name resolves, so a request that tries to leave this machine gets nowhere.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    ],
  };
}
