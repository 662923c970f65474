import type { Installation } from "./installation";

const CHECK_EVERY_MS = 3_600_000;
/** Lets the till finish loading before the rest of the app is fetched for offline use. */
const SETTLE_MS = 500;

/** Keeps the app on the device, so that it opens offline. Plain HTTP has no service workers. */
export async function installApp({ onNewVersion }: Installation): Promise<void> {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const { serviceWorker } = navigator;
  const offer = (worker: ServiceWorker, atStart: boolean): void =>
    onNewVersion(() => {
      if (worker.state !== "installed") return location.reload();
      serviceWorker.addEventListener("controllerchange", () => location.reload());
      worker.postMessage({ type: "SKIP_WAITING" });
    }, atStart);

  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting && serviceWorker.controller) offer(waiting, true);

  await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
  const registration = await serviceWorker.register("/sw.js");
  const watch = (): void => {
    const worker = registration.installing;
    worker?.addEventListener("statechange", () => {
      if (worker.state === "installed" && serviceWorker.controller) offer(worker, false);
    });
  };
  watch();
  registration.addEventListener("updatefound", watch);
  // Offline, the check fails and the next one is made as usual.
  setInterval(() => registration.update().catch(() => {}), CHECK_EVERY_MS);
  // Asks the browser not to clear waiting sales when the disk runs low.
  await navigator.storage.persist();
}
