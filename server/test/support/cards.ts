import { randomUUID } from "node:crypto";
import { expect, onTestFinished } from "vitest";
import { startTerminalSimulator } from "../../src/infrastructure/terminal/simulator";
import type { TestServer } from "./server";

/** A trial venue whose owner's device is linked to a simulator of its own. */
export async function linkedVenue(server: TestServer, settings = { trial: true }) {
  const simulator = await startTerminalSimulator({ clock: () => server.now });
  onTestFinished(() => simulator.close());
  const venue = await server.signUp(settings);
  const deviceIds = [venue.signedIn.device.id];
  const terminal = await venue.post("/terminals", { name: "Bar", url: simulator.url, deviceIds });
  const paymentOf = (id: string) => venue.get(`/payments/${id}`);
  return {
    venue,
    simulator,
    terminal,
    paymentOf,
    /** Asks for a card as a till does, and gives the payment's id without waiting for the answer. */
    async askForCard(billId: string, amount: number, rest = {}, envelope = {}) {
      const tender = { id: randomUUID(), method: "card", route: "terminal", amount, pending: true };
      const result = await venue.act(
        { type: "pay", billId, tender: { ...tender, ...rest } } as never,
        envelope,
      );
      expect(result).toMatchObject({ ok: true });
      return tender.id;
    },
    stalled: () => expect.poll(simulator.waiting).toBe(1),
    charges: () => simulator.transactions.map(({ type, amount }) => `${type} ${amount}`),
  };
}
