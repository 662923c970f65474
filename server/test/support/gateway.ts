import type { SimulatorChoice } from "../../src/infrastructure/gateway/simulator";
import { BILLS, TICKETS } from "../../src/services/kinds";
import type { TestServer } from "./server";

/** Presses a button on the simulator's page. */
export const answerSimulator = (server: TestServer, payUrl: string, choice: SimulatorChoice) =>
  server.app.http.inject({
    method: "POST",
    url: payUrl,
    payload: `choice=${choice}`,
    headers: { "content-type": "application/x-www-form-urlencoded" },
  });

export const ALWAYS_OPEN = [0, 1, 2, 3, 4, 5, 6].map((day) => ({
  day,
  open: "00:00",
  close: "00:00",
}));

/** A venue that takes every kind of web order, with a customer's side of it. */
export async function orderingVenue(server: TestServer, link?: object) {
  const venue = await server.signUp({ trial: !link, openingHours: ALWAYS_OPEN });
  if (link) await venue.put("/gateway", link);
  await venue.patch("/online-ordering", {
    table_qr: true,
    collect: true,
    delivery: true,
    latitude: 51.4545,
    longitude: -2.5879,
    radiusKm: 3,
    deliveryFee: 250,
  });
  const pie = await venue.addProduct(1200, { name: "Pie", costPrice: 417 });
  const guest = server.client();
  const path = `/guest/${venue.id}`;
  const send = (fields: object = {}) =>
    guest.send("POST", `${path}/orders`, {
      mode: "collect",
      name: "Sam",
      lines: [{ productId: pie.id, qty: 1 }],
      ...fields,
    });
  return {
    venue,
    pie,
    guest,
    path,
    send,
    async order(fields?: object) {
      const { status, body } = await send(fields);
      if (status !== 200) throw new Error(`The order was refused: ${JSON.stringify(body)}`);
      return body as { code: string; payUrl: string };
    },
    status: (code: string) => guest.get(`${path}/orders/${code}`),
    async bill(code: string) {
      const records = server.app.context.readVenue(venue.id);
      return (await records.byKey(BILLS, `receipt:${code}`))[0]!;
    },
    tickets: () => server.app.context.readVenue(venue.id).all(TICKETS),
  };
}
