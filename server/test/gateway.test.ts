import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { afterAll, beforeAll, beforeEach, expect, it, vi } from "vitest";
import { HOUR_MS } from "@tillhouse/core/time/durations";
import { signedDelivery } from "../src/infrastructure/gateway/simulator";
import { checkoutUrl, startCheckout } from "../src/services/gateway/checkout";
import { orderingVenue } from "./support/gateway";
import { useServer } from "./support/server";

const server = useServer({ localDevices: "all" });
const SECRET = "whsec_MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3ODlhYmNkZWY=";

/** A gateway written from the documented contract. */
let calls: Record<string, unknown>[];
let answer: { status: number; body?: object } | undefined;
const gateway = createServer(async (request, response) => {
  const call = (await json(request)) as Record<string, unknown>;
  calls.push({ ...call, authorization: request.headers.authorization });
  const usual = call.of
    ? { status: "succeeded", reference: `ref-${call.type}` }
    : { url: `https://pay.example.com/${call.id}` };
  response.writeHead(answer?.status ?? 200).end(JSON.stringify(answer?.body ?? usual));
});
beforeAll(() => once(gateway.listen(0, "127.0.0.1"), "listening").then(() => {}));
afterAll(() => void gateway.close());
beforeEach(() => {
  [calls, answer] = [[], undefined];
});

async function linkedVenue() {
  const url = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/`;
  const shop = await orderingVenue(server, { url, apiKey: "key-1", webhookSecret: SECRET });
  const deliver = async ({ body, headers }) =>
    (
      await shop.guest.send("POST", `/webhooks/gateway/${shop.venue.id}`, body, {
        ...headers,
        "content-type": "application/json",
      })
    ).status;
  const event = (type: string, { id, amount, currency }, data = {}) => ({
    type,
    data: { id, amount, currency, reference: "ref-1", ...data },
  });
  const report = (type: string, call, data?) =>
    deliver(signedDelivery(SECRET, event(type, call, data)));
  const flags = async () => (await shop.venue.get("/attention")).items.filter((i) => !i.decision);
  return { ...shop, url, deliver, event, report, flags };
}

it("opens a payment, and tickets it once however often the webhook comes", async () => {
  const { venue, order, report, bill, tickets } = await linkedVenue();
  await venue.patch("/venue", { publicUrl: "https://order.example.com" });
  const { code, payUrl } = await order();
  const [call] = calls;
  expect(call).toMatchObject({
    type: "payment",
    amount: 1200,
    currency: "GBP",
    authorization: "Bearer key-1",
    returnUrl: `https://order.example.com/guest/${venue.id}/order/${code}`,
  });
  expect(payUrl).toBe(`https://pay.example.com/${call.id}`);

  const repeats = [1, 2, 3].map(() => report("payment.succeeded", call));
  expect(await Promise.all(repeats)).toEqual([200, 200, 200]);
  expect(await report("payment.failed", call)).toBe(200);
  await server.advance(HOUR_MS);
  expect(await tickets()).toHaveLength(1);
  expect(await bill(code)).toMatchObject({
    status: "closed",
    payments: [{ status: "succeeded", method: "online", providerRef: "ref-1" }],
  });
  const sales = await venue.get("/reports/sales?from=2026-07-06&to=2026-07-06");
  expect(sales.byMethod.online).toBe(1200);
});

it("believes only a fresh, signed webhook for this venue's payment and its amount", async () => {
  const { order, deliver, event, report, status, flags } = await linkedVenue();
  const { code } = await order();
  const [call] = calls;
  const paid = event("payment.succeeded", call);
  const good = signedDelivery(SECRET, paid);
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() - 6 * 60_000 });
  const stale = signedDelivery(SECRET, paid);
  vi.useRealTimers();
  for (const bad of [
    { ...good, headers: {} },
    { ...good, body: `${good.body} ` },
    signedDelivery(`whsec_${btoa("another venue's own secret")}`, paid),
    stale,
  ])
    expect(await deliver(bad)).toBe(401);

  const other = await linkedVenue();
  expect(await other.report("payment.succeeded", call)).toBe(200);
  expect(await other.flags()).toMatchObject([{ message: expect.stringContaining("12.00 GBP") }]);
  expect(await report("payment.disputed", call)).toBe(200);
  expect(await report("hold.succeeded", call)).toBe(200);
  expect(await report("payment.succeeded", call, { amount: "12" })).toBe(422);
  expect(await report("payment.succeeded", call, { amount: 1 })).toBe(200);
  expect((await status(code)).stage).toBe("paying");
  expect(await flags()).toMatchObject([{ kind: "gateway_differs" }]);
});

it("records a success that comes after the order was given up, and sends it back once", async () => {
  const { order, report, status, bill, tickets, flags } = await linkedVenue();
  const { code } = await order();
  const [call] = calls;
  await server.advance(HOUR_MS);
  await report("payment.succeeded", call);
  await report("payment.succeeded", call);
  await server.advance(0);
  expect(calls.slice(1)).toMatchObject([
    { type: "refund", of: call.id, reference: "ref-1", amount: 1200 },
  ]);
  expect(await bill(code)).toMatchObject({
    payments: [{ status: "failed" }, { status: "succeeded", amount: 1200 }],
    refunds: [{ status: "succeeded", amount: 1200, fromHeld: 1200 }],
  });
  expect(await status(code)).toMatchObject({ stage: "unpaid", refunded: 1200 });
  expect([await tickets(), await flags()]).toEqual([[], []]);
});

it("charges nothing and frees the order when the gateway is down", async () => {
  const { venue, send, pie } = await linkedVenue();
  await venue.act({ type: "setRemaining", productId: pie.id, remaining: 1 });
  const logged = vi.spyOn(console, "error").mockImplementation(() => {});
  for (answer of [{ status: 503 }, { status: 200, body: { url: "javascript:alert(1)" } }])
    expect((await send()).body.code).toBe("gateway_down");
  logged.mockRestore();
  expect((await venue.get(`/products/${pie.id}`)).remaining).toBe(1);
});

it("repeats a refund under one id until it is answered, and tells a manager meanwhile", async () => {
  const { venue, order, report, bill, flags } = await linkedVenue();
  const { code } = await order();
  const payment = calls.pop()!;
  await report("payment.succeeded", payment);
  await venue.delete("/gateway");
  const refund = (amount) =>
    venue.post(`/payments/${payment.id}/refund`, {
      amount,
      reason: "Cold",
      approval: venue.approval,
    });

  answer = { status: 500 };
  await refund(500);
  for (const wait of [0, HOUR_MS, HOUR_MS, HOUR_MS]) await server.advance(wait);
  expect(await flags()).toMatchObject([{ kind: "gateway_silent" }]);
  answer = undefined;
  await server.advance(HOUR_MS);
  expect([calls.length, new Set(calls.map(({ id }) => id)).size]).toEqual([5, 1]);
  expect(await flags()).toEqual([]);

  answer = { status: 200, body: { status: "pending" } };
  await refund(700);
  await server.advance(0);
  await report("refund.failed", calls.at(-1), { failure: "The card is closed." });
  expect((await bill(code)).refunds).toMatchObject([{ status: "succeeded" }, { status: "failed" }]);
  expect(await flags()).toMatchObject([{ message: expect.stringContaining("card is closed") }]);
});

it("holds a card, then captures it, releases it or lets it lapse", async () => {
  const { venue, pie, report } = await linkedVenue();
  const { context } = server.app;
  const tab = await venue.post("/tabs", { name: "Party" });
  const lines = [{ productId: pie.id, qty: 1 }];
  await venue.post("/orders", { channel: "till", tabId: tab.id, lines });
  const asked = { billId: tab.id, amount: 2000, description: "A table", returnPath: "/" };
  const hold = async (lateByMs = 0) => {
    const id = await context.writeVenue(venue.id, (tx) =>
      startCheckout(tx, { ...asked, action: "hold" }),
    );
    await checkoutUrl(context, venue.id, id, { protocol: "https", host: "example.com" });
    await server.advance(lateByMs);
    const expiresAt = new Date(server.now + 5 * HOUR_MS).toISOString();
    await report("hold.succeeded", calls.at(-1), { expiresAt });
    await server.advance(0);
    return id;
  };
  const [captured, released, , late] = [
    await hold(),
    await hold(),
    await hold(),
    await hold(HOUR_MS),
  ];
  await venue.post(`/preauth/${captured}/capture`, { paymentId: randomUUID() });
  await server.advance(0);
  await venue.post(`/preauth/${released}/release`);
  await server.advance(0);
  await server.advance(5 * HOUR_MS);

  expect(calls.slice(4)).toMatchObject([
    { type: "release", of: late },
    { type: "capture", of: captured, amount: 1200 },
    { type: "release", of: released },
  ]);
  const bill = await venue.get(`/bills/${tab.id}`);
  expect(bill.holds.map(({ status }) => status).join()).toBe("captured,released,lapsed,released");
  expect(bill.payments).toMatchObject([{ method: "online", status: "succeeded", amount: 1200 }]);
});

it("never shows its secrets, or sends them to a new address", async () => {
  const { venue, url } = await linkedVenue();
  const shown = [await venue.put("/gateway", { url }), await venue.get("/sync")];
  expect(JSON.stringify([shown, await venue.get("/audit")])).not.toMatch(/key-1|whsec_/);
  const refusal = async (body) => (await venue.send("PUT", "/gateway", body)).body.fields;
  expect(await refusal({ url: "https://other.example.com" })).toHaveProperty("apiKey");
  expect(await refusal({ url: "http://pay.example.com", apiKey: "k" })).toHaveProperty("url");
  expect(await refusal({ url, webhookSecret: "whsec_short" })).toHaveProperty("webhookSecret");
});
