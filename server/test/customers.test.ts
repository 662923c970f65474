import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { useServer } from "./support/server";

const server = useServer();
const ANN = { name: "Ann Lée", phone: "07700 900123", email: "ann@example.test" };

test("a customer is found by phone however it is typed, or by their code", async () => {
  const venue = await server.signUp();
  const ann = await venue.post("/customers", ANN);
  expect(ann).toMatchObject({ phone: "07700 900123", points: 0, stamps: 0 });
  const typings = ["07700900123", "+44 (0)7700 900-123", "0044 7700 900123", "7700900123"];
  for (const text of [...typings, ann.code, ` ${ann.code.toLowerCase()}`]) {
    expect((await venue.post("/customers/lookup", { text, add: true })).id).toBe(ann.id);
  }
  for (const search of ["lee ann", "900123", "07700 9", "ANN@", ...typings]) {
    const { items } = await venue.get(`/customers?search=${encodeURIComponent(search)}`);
    expect(items).toEqual([ann]);
  }
  const other = await server.signUp();
  expect((await other.send("POST", "/customers/lookup", { text: ann.code })).status).toBe(404);
});

test("two tills adding one number at once make one customer", async () => {
  const venue = await server.signUp();
  const add = (text) => venue.post("/customers/lookup", { text, add: true });
  const [one, two] = await Promise.all([add("07700 900456"), add("+447700900456")]);
  expect(two).toEqual(one);
  expect((await venue.send("POST", "/customers", { name: "Bo", phone: one.phone })).status).toBe(
    409,
  );
});

test("half a number is refused, not added", async () => {
  const venue = await server.signUp();
  const added = await venue.send("POST", "/customers/lookup", { text: "0770", add: true });
  const created = await venue.send("POST", "/customers", { name: "Bo", phone: "soon" });
  expect([added.status, created.status]).toEqual([422, 422]);
  expect(created.body.fields).toHaveProperty("phone");
});

test("a repeated create changes nothing", async () => {
  const venue = await server.signUp();
  const body = { id: randomUUID(), ...ANN };
  expect(await venue.post("/customers", body)).toEqual(await venue.post("/customers", body));
  expect((await venue.send("POST", "/customers", { ...body, name: "Bo" })).status).toBe(409);
});

test("erasing takes a manager, and leaves their details nowhere", async () => {
  const venue = await server.signUp();
  const details = { name: "Zebedee", phone: "07700 900789", email: "zebedee@example.test" };
  const { id } = await venue.post("/customers", { id: randomUUID(), ...details });
  await venue.send("PATCH", `/customers/${id}`, { name: "Zebedee B" }, { "idempotency-key": "k" });
  expect((await (await venue.hire("staff")).send("DELETE", `/customers/${id}`)).status).toBe(403);
  await venue.delete(`/customers/${id}`);

  expect((await venue.send("PATCH", `/customers/${id}`, { name: "Back" })).status).toBe(404);
  expect((await venue.get("/customers")).items).toEqual([]);
  for (const table of ["records", "recordKeys", "requests", "auditLog"] as const) {
    const rows = await server.app.context.db.selectFrom(table).selectAll().execute();
    expect(JSON.stringify(rows)).not.toMatch(/zebedee|7700900789/i);
  }
});
