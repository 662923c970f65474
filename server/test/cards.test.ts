import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { linkedVenue } from "./support/cards";
import { allSales, attentionOf, linesAt, opening, round, tabWith } from "./support/selling";
import { useServer } from "./support/server";

const server = useServer({ localDevices: "all" });
const settle = () => server.advance(0);

/** Lets time pass in steps, as the server's asking needs. */
async function wait(seconds: number) {
  for (let passed = 0; passed < seconds; passed += 10) await server.advance(10_000);
}

describe("a payment on a linked terminal", () => {
  test("is pending while the guest pays, and then closes the tab with the terminal's reference", async () => {
    const { venue, simulator, askForCard, paymentOf, stalled } = await linkedVenue(server);
    const tab = await tabWith(venue, 4200);
    simulator.next("stall");
    const id = await askForCard(tab.id, 4200, { closesTab: true, tip: 300 });
    await stalled();
    expect(await tab.read()).toMatchObject({ status: "open", balance: 4200, pending: 4200 });
    simulator.finish();
    await settle();
    const [{ id: providerRef, amount }] = simulator.transactions;
    expect(amount).toBe(4500);
    expect(await paymentOf(id)).toMatchObject({
      status: "succeeded",
      amount: 4200,
      tip: 300,
      providerRef,
    });
    expect(await tab.read()).toMatchObject({ status: "closed", balance: 0 });
  });

  test.each([
    ["decline", { status: "failed", failure: "The card was declined." }, 4200],
    ["partial", { status: "succeeded", amount: 2100, tip: 0 }, 2100],
    ["tip", { status: "succeeded", amount: 4200, tip: 420 }, 0],
  ] as const)("follows a terminal's %s", async (behaviour, payment, balance) => {
    const { venue, simulator, askForCard, paymentOf } = await linkedVenue(server);
    const tab = await tabWith(venue, 4200);
    simulator.next(behaviour);
    const id = await askForCard(tab.id, 4200);
    await settle();
    expect(await paymentOf(id)).toMatchObject(payment);
    expect(await tab.read()).toMatchObject({ balance, pending: 0 });
  });

  test("a timeout does not turn an approved card into a decline", async () => {
    const { venue, simulator, askForCard, charges } = await linkedVenue(server);
    const tab = await tabWith(venue, 4200);
    simulator.next("drop");
    await askForCard(tab.id, 4200);
    await settle();
    expect(await tab.read()).toMatchObject({ balance: 0, payments: [{ status: "succeeded" }] });
    expect(charges()).toEqual(["Normal 4200"]);
  });

  test("a stale device is refused before the terminal is asked, during the payment and after it", async () => {
    const { venue, simulator, askForCard, stalled, charges } = await linkedVenue(server);
    const tab = await tabWith(venue, 3000);
    const tender = { method: "card", route: "terminal", amount: 3000, pending: true } as const;
    const again = () =>
      venue.act({ type: "pay", billId: tab.id, tender: { id: randomUUID(), ...tender } });
    simulator.next("stall");
    await askForCard(tab.id, 3000);
    await stalled();
    expect(await again()).toMatchObject({ ok: false, status: 409 });
    simulator.finish();
    await settle();
    expect(await again()).toMatchObject({ ok: false, status: 409 });
    await settle();
    expect(charges()).toEqual(["Normal 3000"]);
  });

  test("can be aborted, unless the guest got there first", async () => {
    const { venue, simulator, askForCard, paymentOf, stalled } = await linkedVenue(server);
    const tab = await tabWith(venue, 900);
    simulator.next("stall");
    const stopped = await askForCard(tab.id, 900);
    await stalled();
    await venue.post(`/card-requests/${stopped}/abort`);
    await settle();
    expect(await paymentOf(stopped)).toMatchObject({
      status: "failed",
      failure: "Cancelled at the till.",
    });
    const paid = await askForCard(tab.id, 900);
    await settle();
    await venue.post(`/card-requests/${paid}/abort`);
    expect(await tab.read()).toMatchObject({ balance: 0 });
  });

  test("a counter sale reaches the kitchen only once the card is approved", async () => {
    const { venue, simulator, stalled } = await linkedVenue(server);
    const order = { ...round(venue, await venue.addProduct(700)), sendWhenPaid: true };
    const tenders = [
      { id: randomUUID(), method: "card", route: "terminal", amount: 700, pending: true } as const,
    ];
    simulator.next("stall");
    await venue.act({
      type: "addOrder",
      billId: randomUUID(),
      opening: opening("counter"),
      order,
      tenders,
    });
    await stalled();
    expect(await venue.get(`/orders/${order.id}`)).toMatchObject({ status: "open", sentAt: null });
    simulator.finish();
    await settle();
    expect(await venue.get(`/orders/${order.id}`)).toMatchObject({
      status: "paid",
      sentAt: expect.any(String),
    });
  });

  test("fails at once when the terminal is off, and never goes through a simulator when live", async () => {
    const off = await linkedVenue(server);
    await off.simulator.close();
    const live = await linkedVenue(server, { trial: false });
    for (const { venue, askForCard, paymentOf, charges } of [off, live]) {
      const id = await askForCard((await tabWith(venue, 500)).id, 500);
      await settle();
      expect([(await paymentOf(id)).status, charges()]).toEqual(["failed", []]);
    }
  });

  test("is refused on a device that has no terminal", async () => {
    const { venue } = await linkedVenue(server);
    const tab = await tabWith(venue, 500);
    const tender = {
      id: randomUUID(),
      method: "card",
      route: "terminal",
      amount: 500,
      pending: true,
    } as const;
    const result = await (await venue.hire("staff")).act({ type: "pay", billId: tab.id, tender });
    expect(result.problem.code).toBe("no_terminal");
    expect((await tab.read()).payments).toEqual([]);
  });

  test("one that comes from a queue is looked up, and never charged", async () => {
    const { venue, askForCard, paymentOf, charges } = await linkedVenue(server);
    const id = await askForCard(
      (await tabWith(venue, 500)).id,
      500,
      {},
      { offline: true, committed: true },
    );
    await settle();
    expect((await paymentOf(id)).status).toBe("pending");
    await wait(40);
    expect([(await paymentOf(id)).status, charges()]).toEqual(["failed", []]);
  });
});

describe("a terminal that falls silent", () => {
  /** The guest pays, but the network between the server and the terminal has gone. */
  async function silentPayment() {
    const linked = await linkedVenue(server);
    const { venue, simulator, terminal } = linked;
    const tab = await tabWith(venue, 4200);
    const pointAt = (url) => venue.patch(`/terminals/${terminal.id}`, { url });
    simulator.next("stall");
    const id = await linked.askForCard(tab.id, 4200);
    await linked.stalled();
    await pointAt(`${simulator.url}/gone`);
    simulator.hangUp();
    simulator.finish();
    await settle();
    return { ...linked, tab, id, reconnect: () => settle().then(() => pointAt(simulator.url)) };
  }

  test("leaves the amount reserved, then asks a manager, and settles itself if it returns", async () => {
    const { venue, tab, id, reconnect, charges } = await silentPayment();
    await wait(80);
    expect(await attentionOf(venue)).toEqual([]);
    await wait(10);
    expect(await attentionOf(venue)).toMatchObject([{ id, kind: "card_unknown", billId: tab.id }]);
    const cash = await venue.send("POST", "/payments", {
      tabId: tab.id,
      method: "cash",
      amount: 4200,
    });
    expect(cash.status).toBe(409);
    await reconnect();
    await wait(30);
    expect([(await tab.read()).balance, await attentionOf(venue), charges()]).toEqual([
      0,
      [],
      ["Normal 4200"],
    ]);
  });

  test("only a manager records what it shows, and it can be refunded once the terminal is back", async () => {
    const { venue, tab, id, reconnect, charges } = await silentPayment();
    await wait(90);
    const staff = await venue.hire("staff");
    const record = (body) => staff.send("POST", `/card-requests/${id}/outcome`, body);
    expect((await record({ status: "succeeded" })).status).toBe(403);
    expect((await record({ status: "succeeded", approval: venue.approval })).status).toBe(200);
    expect((await record({ status: "failed", approval: venue.approval })).status).toBe(409);
    expect([(await tab.read()).balance, await attentionOf(venue)]).toEqual([0, []]);

    await reconnect();
    await wait(30);
    await venue.post(`/payments/${id}/refund`, {
      amount: 200,
      reason: "Cold",
      approval: venue.approval,
    });
    await settle();
    expect([await attentionOf(venue), charges()]).toEqual([[], ["Normal 4200", "Reversal 200"]]);
  });

  test("a manager's wrong reading is flagged when the terminal says otherwise", async () => {
    const { venue, id, reconnect } = await silentPayment();
    await venue.post(`/card-requests/${id}/outcome`, { status: "failed" });
    await reconnect();
    await wait(30);
    expect(await attentionOf(venue)).toMatchObject([
      { kind: "card_differs", message: expect.stringContaining("approved, for £42.00") },
    ]);
  });
});

describe("a refund to a linked terminal", () => {
  async function paidTab() {
    const linked = await linkedVenue(server);
    const tab = await tabWith(linked.venue, [650, 2]);
    const paymentId = await linked.askForCard(tab.id, 1300, { closesTab: true });
    await settle();
    const staff = await linked.venue.hire("staff");
    const body = {
      lines: [{ lineId: tab.lines[0].id, qty: 1 }],
      reason: "Flat",
      approval: linked.venue.approval,
    };
    const refund = () => staff.send("POST", `/payments/${paymentId}/refund`, body);
    return { ...linked, refund, refunded: async () => (await allSales(linked.venue)).refunds };
  }

  test("goes to the terminal that took it from any device, once, and can follow a decline", async () => {
    const { simulator, refund, refunded, charges } = await paidTab();
    simulator.next("decline", "drop");
    for (const expected of [0, 650, 1300]) {
      await refund();
      await settle();
      expect(await refunded()).toBe(expected);
    }
    expect((await refund()).status).toBe(409);
    expect(charges()).toEqual(["Normal 1300", "Reversal 650", "Reversal 650"]);
  });

  test("is left to a manager when that terminal has been retired", async () => {
    const { venue, terminal, refund, refunded } = await paidTab();
    await venue.delete(`/terminals/${terminal.id}`);
    const { id } = (await refund()).body;
    await settle();
    expect(await attentionOf(venue)).toMatchObject([{ id, kind: "card_unknown" }]);
    await venue.post(`/card-requests/${id}/outcome`, { status: "succeeded" });
    expect([await refunded(), await attentionOf(venue)]).toEqual([650, []]);
  });
});

describe("over REST", () => {
  test("a linked card's reply is the terminal's answer, and a repeat charges nothing", async () => {
    const { venue, simulator, charges } = await linkedVenue(server);
    const tab = await tabWith(venue, 4200);
    const body = { tabId: tab.id, method: "card", amount: 4200 };
    simulator.next("decline", "drop");
    expect((await venue.post("/payments", body)).status).toBe("failed");
    const pay = async () =>
      (await venue.send("POST", "/payments", body, { "idempotency-key": "k" })).body;
    const paid = await pay();
    expect(paid).toMatchObject({ status: "succeeded", providerRef: simulator.transactions[0].id });
    expect(await pay()).toEqual(paid);
    const refund = { amount: 200, reason: "Cold", approval: venue.approval };
    expect((await venue.post(`/payments/${paid.id}/refund`, refund)).status).toBe("succeeded");
    expect(charges()).toEqual(["Normal 4200", "Reversal 200"]);
  });

  test("an order's card goes to the terminal too, unless it has already been taken", async () => {
    const { venue, charges } = await linkedVenue(server);
    const sale = async (price, rest = {}) => {
      const payments = [{ method: "card", amount: price }];
      const lines = await linesAt(venue, price);
      return (await venue.post("/orders", { channel: "till", lines, payments, ...rest })).status;
    };
    expect([await sale(500), await sale(600, { offline: true })]).toEqual(["paid", "paid"]);
    expect(charges()).toEqual(["Normal 500"]);
  });
});
