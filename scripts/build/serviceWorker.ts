import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Added here and not in the page's template, which the customer pages share. */
const INSTALL_LINKS =
  '<link rel="manifest" href="/manifest.webmanifest" />' +
  '<link rel="apple-touch-icon" href="/icon-192.png" />';

/** The API, public receipts and customer pages belong to the server. */
const SERVER_PAGES = /^\/(api|r|guest)([/?]|$)/;

/** Makes the exported staff app installable, and able to open at any of its addresses offline. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const page = join(folder, "index.html");
  const html = await readFile(page, "utf8");
  await writeFile(page, html.replace("</head>", `${INSTALL_LINKS}</head>`));

  const { warnings } = await generateSW({
    swDest: join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    // The QR reader is large, and looking a customer up needs the server anyway.
    globIgnores: ["**/*.wasm", "icon-*.png"],
    dontCacheBustURLsMatching: /^_expo\/static\//,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [SERVER_PAGES],
    // A new version waits until the app lets it in, so that no sale is interrupted.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline. ${warnings.join(" ")}`);
}
