import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import type { BatchReply } from "@tillhouse/core/sync/protocol";
import { COMMAND_FILE } from "../scripts/paths";
import {
  startTerminalSimulator,
  type TerminalSimulator,
} from "../server/src/infrastructure/terminal/simulator";
import { type Api, signUpVenue } from "./support/api";
import { linkTerminal } from "./support/paying";
import { ServerProcess } from "./support/serverProcess";

let server: ServerProcess;
let simulator: TerminalSimulator;
let api: Api;
let venueId: string;

test.beforeEach(async () => {
  simulator = await startTerminalSimulator();
  server = await new ServerProcess().start();
  ({ api, id: venueId } = await signUpVenue(server.url, { trial: true }));
  await linkTerminal(api, simulator.url);
});

test.afterEach(() => Promise.all([server.dispose(), simulator.close()]));

async function tabOf(price: number) {
  const { id: categoryId } = await api.post("/categories", { name: `At ${price}` });
  const { id: productId } = await api.post("/products", { categoryId, name: "Dinner", price });
  const { id } = await api.post("/tabs", { name: "Sam" });
  await api.post("/orders", { channel: "till", tabId: id, lines: [{ productId, qty: 1 }] });
  return id;
}

const cardCommand = (billId: string, amount: number) => ({
  id: randomUUID(),
  venueId,
  trial: true,
  at: new Date().toISOString(),
  staffId: null,
  deviceId: null,
  approvedBy: null,
  offline: false,
  committed: false,
  action: {
    type: "pay",
    billId,
    tender: { id: randomUUID(), method: "card", route: "terminal", amount, pending: true },
  },
});

async function send(...commands: object[]) {
  const { results } = await api.post<BatchReply>("/commands", { commands });
  expect(results).toMatchObject(commands.map(() => ({ ok: true })));
}

const paidOnce = (tabId: string, amount: number) =>
  expect
    .poll(() => api.get(`/tabs/${tabId}`), { timeout: 20_000 })
    .toMatchObject({ balance: 0, payments: [{ status: "succeeded", amount }] });

test("killing the server during a card payment ends with one charge and one payment", async () => {
  const tabId = await tabOf(4200);
  const command = cardCommand(tabId, 4200);
  simulator.next("stall");
  await send(command);
  await expect.poll(simulator.waiting).toBe(1);

  await server.kill("SIGKILL");
  simulator.finish();
  await server.start();
  await send(command);

  await paidOnce(tabId, 4200);
  expect(simulator.transactions).toMatchObject([{ type: "Normal", amount: 4200 }]);
});

test("after a restore, resent card payments are recorded without a charge, and can be refunded", async () => {
  const tillhouse = (...words: string[]) =>
    execFileSync(process.execPath, [COMMAND_FILE, ...words], { env: { DATA_DIR: server.dataDir } });
  const tabs = [await tabOf(1000), await tabOf(2000)] as const;
  const backup = join(server.dataDir, "before.db");
  tillhouse("backup", backup);
  const [unanswered, answered] = [cardCommand(tabs[0], 1000), cardCommand(tabs[1], 2000)];
  await send(unanswered, answered);
  await Promise.all([paidOnce(tabs[0], 1000), paidOnce(tabs[1], 2000)]);

  await server.kill("SIGTERM");
  tillhouse("restore", backup);
  await server.start();
  answered.action.tender.pending = false;
  const asHistory = { resent: true, offline: true, committed: true };
  await send({ ...answered, ...asHistory }, { ...unanswered, ...asHistory });
  await Promise.all([paidOnce(tabs[0], 1000), paidOnce(tabs[1], 2000)]);

  const [owner] = await api.list("/staff");
  const refund = { amount: 500, reason: "Cold", approval: { staffId: owner?.id, pin: "1234" } };
  const refunded = await api.post(`/payments/${answered.action.tender.id}/refund`, refund);
  expect(refunded.status).toBe("succeeded");
  expect(simulator.transactions.map(({ type }) => type)).toEqual(["Normal", "Normal", "Reversal"]);
});
