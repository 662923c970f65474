import { expect, test } from "vitest";
import { linesAt } from "./support/selling";
import { useServer } from "./support/server";

/* Ways in which an outside program may fairly word a request. */

const server = useServer();

test("an approval that is null or incomplete is a 403", async () => {
  const venue = await server.signUp();
  const order = await venue.post("/orders", { channel: "till", lines: await linesAt(venue, 500) });
  const path = `/orders/${order.id}/lines/${order.lines[0].id}/void`;
  for (const approval of [null, {}, { staffId: venue.approval.staffId }]) {
    expect((await venue.send("POST", path, { reason: "Spilt", approval })).status).toBe(403);
  }
});

test("an instant needs no seconds, but does need its zone", async () => {
  const venue = await server.signUp();
  const open = (createdAt) =>
    venue.send("POST", "/tabs", { name: "Sam", offline: true, createdAt });
  expect((await open("2020-07-06T19:00+01:00")).body.openedAt).toBe("2020-07-06T18:00:00.000Z");
  expect((await open("2020-07-06T19:00")).status).toBe(422);
});

test("allergens may go by their common names, unless one could mean two", async () => {
  const venue = await server.signUp();
  const [{ productId }] = await linesAt(venue, 500);
  const save = (allergens) => venue.send("PATCH", `/products/${productId}`, { allergens });
  expect((await save(["Milk", "tree nuts", "dairy"])).body.allergens).toEqual(["milk", "nuts"]);
  expect((await save(["shellfish"])).status).toBe(422);
});

test("a happy hour may run for whole days", async () => {
  const venue = await server.signUp();
  const lines = await linesAt(venue, 500);
  const productIds = [lines[0].productId];
  await venue.post("/promotions", {
    name: "Mondays",
    type: "happy_hour",
    value: 20,
    days: [1],
    productIds,
  });
  const totalAt = async (createdAt) =>
    (await venue.post("/orders", { channel: "till", lines, offline: true, createdAt })).total;
  expect(await totalAt("2020-07-06T12:00:00Z")).toBe(400);
  expect(await totalAt("2020-07-07T12:00:00Z")).toBe(500);
});

test("an unpaid order for a table joins its open tab, and one paid for stands alone", async () => {
  const venue = await server.signUp();
  const { id: tableId } = await venue.post("/tables", { label: "4", seats: 4 });
  const tab = await venue.post("/tabs", { name: "Table 4", tableId });
  const order = { channel: "handheld", tableId, lines: await linesAt(venue, 600) };
  expect((await venue.post("/orders", order)).tabId).toBe(tab.id);
  const payments = [{ method: "cash", amount: 600 }];
  expect((await venue.post("/orders", { ...order, payments })).tabId).toBeNull();
  expect((await venue.get(`/tabs/${tab.id}`)).total).toBe(600);
});
