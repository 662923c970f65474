import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { mayCall } from "../src/infrastructure/outbound/guard";
import { answerIn, readReply, statusIn } from "../src/infrastructure/terminal/nexoReplies";
import { requestBody, serviceIdFor } from "../src/infrastructure/terminal/nexoRequests";
import { nexoTerminal } from "../src/infrastructure/terminal/nexoTerminal";
import { startTerminalSimulator } from "../src/infrastructure/terminal/simulator";

function request(changes = {}) {
  const id = randomUUID();
  return {
    action: "payment",
    id,
    serviceId: serviceIdFor(id),
    holdId: null,
    at: "2027-01-05T19:04:00.000Z",
    currency: "GBP",
    amount: 3334,
    tip: 0,
    original: null,
    ...changes,
  };
}

describe("against the simulator", () => {
  let simulator;
  const terminal = (changes = {}) =>
    nexoTerminal({
      url: simulator.url,
      poiId: "bar",
      apiKey: "",
      asksForTip: false,
      reach: "local",
      trial: true,
      ...changes,
    });
  beforeEach(async () => {
    simulator = await startTerminalSimulator();
  });
  afterEach(() => simulator.close());

  test("a dropped reply is unknown, and its status tells the truth", async () => {
    const payment = request();
    expect(await terminal().status(payment)).toEqual({ result: "not_found" });
    simulator.next("drop");
    expect(await terminal().send(payment)).toEqual({ result: "unknown" });
    expect(await terminal().status(payment)).toMatchObject({ result: "approved", charged: 3334 });
    expect(simulator.transactions).toHaveLength(1);
  });

  test("a status that finds a decline is a decline", async () => {
    const payment = request();
    simulator.next("decline");
    await terminal().send(payment);
    expect(await terminal().status(payment)).toMatchObject({ result: "declined" });
  });

  test("a stalled payment is in progress until it is aborted", async () => {
    const payment = request();
    simulator.next("stall");
    const answer = terminal().send(payment);
    await vi.waitFor(() => expect(simulator.waiting()).toBe(1));
    expect(await terminal().status(payment)).toEqual({ result: "in_progress" });
    await terminal().abort(payment);
    expect(await answer).toEqual({ result: "declined", reason: "Cancelled at the till." });
    expect(simulator.transactions).toEqual([]);
  });

  test("refunds cannot pass the payment", async () => {
    const { reference } = await terminal().send(request());
    const refund = (amount) =>
      terminal().send(request({ action: "refund", amount, original: reference }));
    expect(await refund(3000)).toMatchObject({ result: "approved" });
    expect(await refund(335)).toMatchObject({ result: "declined" });
  });

  test("a live venue can neither pay through it nor pass its test", async () => {
    const live = terminal({ trial: false });
    expect(await live.send(request())).toMatchObject({ result: "declined" });
    await expect(live.test()).rejects.toThrow("trial venues only");
    expect(simulator.transactions).toEqual([]);
  });

  test("a terminal that is switched off declines a payment, but cannot settle a status", async () => {
    await simulator.close();
    expect(await terminal().send(request())).toMatchObject({ result: "declined" });
    expect(await terminal().status(request())).toEqual({ result: "unknown" });
  });

  test("a venue kept off the local network sends nothing there", async () => {
    const answer = await terminal({ reach: "internet" }).send(request());
    expect(answer.reason).toContain("LOCAL_DEVICES");
    expect(simulator.transactions).toEqual([]);
  });
});

describe("nexo messages", () => {
  const reply = (body, ServiceID = "A1") =>
    readReply(
      JSON.stringify({ SaleToPOIResponse: { MessageHeader: { ServiceID }, ...body } }),
      "A1",
    );
  const paid = (Result, AmountsResp) => ({
    PaymentResponse: { Response: { Result }, PaymentResult: { AmountsResp } },
  });

  test("a service id is ten letters and digits, and always the same for one payment", () => {
    expect(serviceIdFor("pay-1")).toMatch(/^[A-Z0-9]{10}$/);
    expect(serviceIdFor("pay-1")).toBe(serviceIdFor("pay-1"));
    expect(serviceIdFor("pay-1")).not.toBe(serviceIdFor("pay-2"));
  });

  test("amounts go in pounds with the tip inside, and no tip is mentioned unless meant", () => {
    const amounts = (changes, ask) =>
      requestBody(request(changes), "bar", ask).PaymentTransaction.AmountsReq;
    expect(amounts({}, false)).toEqual({ Currency: "GBP", RequestedAmount: 33.34 });
    expect(amounts({}, true).TipAmount).toBe(0);
    expect(amounts({ tip: 166 }, false)).toMatchObject({ RequestedAmount: 35, TipAmount: 1.66 });
  });

  test("quoted amounts are read to the penny, and cashback pays no bill", () => {
    const amounts = { AuthorizedAmount: "39.99", TipAmount: 1.1, CashBackAmount: "20" };
    expect(answerIn(reply(paid("Success", amounts)))).toMatchObject({ charged: 1999, tip: 110 });
  });

  test("a reply that cannot be trusted is unknown, never a decline", () => {
    const unknown = { result: "unknown" };
    expect(answerIn(reply(paid("Failure"), "OTHER"))).toEqual(unknown);
    expect(answerIn(reply(paid("Partial")))).toEqual(unknown);
    expect(answerIn(reply(paid("Success", { AuthorizedAmount: -1 })))).toEqual(unknown);
    expect(answerIn(readReply("<html>", "A1"))).toEqual(unknown);
    const busy = { Response: { Result: "Failure", ErrorCondition: "Busy" } };
    expect(statusIn(reply({ TransactionStatusResponse: busy }), "P1")).toEqual(unknown);
  });
});

// This only classifies text; nothing is called.
test.each([
  ["127.0.0.1", true],
  ["::1", true],
  ["::ffff:127.0.0.1", true],
  ["192.168.1.50", true],
  ["fd12::1", true],
  ["169.254.1.1", false],
  ["fe80::1", false],
  ["0.0.0.0", false],
  ["224.0.0.9", false],
])("%s is never on the internet, and is local: %s", (address, local) => {
  expect(mayCall(address, "internet")).toBe(false);
  expect(mayCall(address, "local")).toBe(local);
});
