import { setTimeout as pause } from "node:timers/promises";
import { describe, expect, test } from "vitest";
import type { Device } from "../../sync/engine/device";
import { cashSale, copyOf } from "../support/actions";
import { drained, goOffline, isOnline, openPub, until, useStandIn } from "../support/pub";

const standIn = useStandIn();
const HOUR = 3_600_000;
const NO_POLL = { pollMs: HOUR };

const hasCategory = (device: Device, name: string) =>
  Object.values(copyOf(device).category).some((category) => category.name === name);

async function streamingTill(timings = {}) {
  const pub = await openPub(standIn.url, [500]);
  const till = await pub.till({ timings });
  await until(() => till.wire.asked.includes("/api/auth/session"));
  const addCategory = (name: string) => pub.api.post("/categories", { name });
  return { pub, addCategory, ...till };
}

describe("changes", () => {
  test("arrive on the stream, without polling", async () => {
    const { device, wire, addCategory } = await streamingTill(NO_POLL);
    wire.asked.length = 0;
    await addCategory("Wine");
    await until(() => hasCategory(device, "Wine"));
    expect(wire.asked).toEqual([]);
  });

  test("that were missed are fetched when the next one shows the gap", async () => {
    const { device, wire, addCategory } = await streamingTill(NO_POLL);
    wire.tamper = (event) => (event.includes("Wine") ? [] : [event]);
    await addCategory("Wine");
    await addCategory("Cider");
    await until(() => hasCategory(device, "Cider"));
    expect(hasCategory(device, "Wine")).toBe(true);
  });

  test("come by polling while the stream cannot be opened", async () => {
    const { device, tablet, wire, addCategory } = await streamingTill();
    wire.mishapFor = (path) => ({ loseRequest: path === "/api/events" });
    await goOffline(tablet, device);
    wire.set("up");
    await addCategory("Wine");
    await until(() => hasCategory(device, "Wine") && isOnline(device));
  });

  test("come by polling while the app is hidden, with no stream held open", async () => {
    const { device, tablet, wire, addCategory } = await streamingTill();
    tablet.setHidden(true);
    wire.asked.length = 0;
    await addCategory("Wine");
    await until(() => hasCategory(device, "Wine"));
    expect(wire.asked).not.toContain("/api/events");
    tablet.setHidden(false);
    await until(() => wire.asked.includes("/api/events"));
  });
});

describe("the connection", () => {
  test("is found to be dead though nothing has closed it", async () => {
    const { device, wire } = await streamingTill({ silenceMs: 200, requestMs: 1000 });
    wire.set("silent");
    await until(() => !isOnline(device));
    wire.set("up");
    await until(() => isOnline(device));
  });

  test("shows as slow over the local copy, and then as offline", async () => {
    const { pub, device } = await streamingTill({ slowMs: 50 });
    const connection = () => device.link.state.getState();
    standIn.setMode("slow");
    const sale = cashSale(pub.lines(device, 500));
    await device.venue.dispatcher.dispatch(sale);
    await until(() => connection().slow);
    expect(copyOf(device).bill[sale.billId]?.status).toBe("closed");

    standIn.setMode("offline");
    await until(() => !connection().online);
    expect(connection()).toMatchObject({ slow: false, waiting: 1, waitingSales: 1 });
    standIn.setMode("normal");
    await drained(device);
    expect(await pub.takings()).toBe(500);
  });

  test("is made, in the end, with a server that is always too slow", async () => {
    const { pub, device, tablet, wire } = await streamingTill({ requestMs: 400 });
    await goOffline(tablet, device);
    await device.venue.dispatcher.dispatch(cashSale(pub.lines(device, 500)));
    wire.mishapFor = () => ({ delayReply: 450 });
    wire.set("up");
    await drained(device);
    expect(await pub.takings()).toBe(500);
  });

  test("carries the queue again when it is the stream that shows the server is back", async () => {
    const { pub, device, wire, addCategory } = await streamingTill({ pollMs: 1500 });
    wire.mishapFor = () => ({ loseRequest: true });
    await device.venue.dispatcher.dispatch(cashSale(pub.lines(device, 500)));
    await until(() => !isOnline(device));
    await pause(100);
    wire.mishapFor = () => ({});
    await addCategory("Wine");
    await drained(device);
  });

  test("is not needed for a warm start", async () => {
    const { pub, device, tablet, wire } = await streamingTill();
    device.preferences.set("draft", { qty: 2 });
    await device.venue.sync.save();
    wire.set("silent");
    const restarted = await tablet.restart();
    expect(restarted.session.getState().phase).toBe("ready");
    expect(copyOf(restarted).product[pub.productId(500)]?.price).toBe(500);
    expect(restarted.preferences.state.getState()).toEqual({ draft: { qty: 2 } });
  });
});

describe("a device keeps the server's time", () => {
  const hoursOut = (device: Device) => Math.round((device.clock.now() - Date.now()) / HOUR) + 0;

  test("when its own clock is wrong, also after an offline restart", async () => {
    const { pub, device, tablet } = await streamingTill();
    tablet.clockErrorMs = -400 * 24 * HOUR;
    await device.venue.sync.feed.pull();
    await device.venue.sync.save();
    await goOffline(tablet, device);
    const restarted = await tablet.restart();
    await restarted.venue.dispatcher.dispatch(cashSale(pub.lines(restarted, 500)));
    tablet.wire.set("up");
    await drained(restarted);
    const [bill] = await pub.bills();
    expect(Math.abs(Date.parse(bill!.openedAt) - Date.now())).toBeLessThan(HOUR);
  });

  test.each([3, -3])("when its clock is moved by %i hours during an outage", async (hours) => {
    const { device, tablet } = await streamingTill();
    await goOffline(tablet, device);
    tablet.clockErrorMs = hours * HOUR;
    expect(hoursOut(device)).toBe(0);
  });

  test("when its clock is put back while it is hidden or closed", async () => {
    const { device, tablet } = await streamingTill();
    await goOffline(tablet, device);
    tablet.setHidden(true);
    tablet.clockErrorMs = -3 * HOUR;
    tablet.setHidden(false);
    expect(hoursOut(device)).toBe(0);
    await device.venue.sync.save();
    tablet.kill();
    tablet.clockErrorMs = -9 * HOUR;
    expect(hoursOut(await tablet.openWindow())).toBe(0);
  });

  test("across a sleep", async () => {
    const { device, tablet } = await streamingTill();
    await goOffline(tablet, device);
    tablet.setHidden(true);
    tablet.sleptMs = 2 * HOUR;
    tablet.setHidden(false);
    expect(hoursOut(device)).toBe(2);
  });

  test("when the server's is corrected", async () => {
    const { device, addCategory } = await streamingTill(NO_POLL);
    standIn.aheadMs = -5 * HOUR;
    await addCategory("Wine");
    await until(() => hoursOut(device) === -5);
  });
});
