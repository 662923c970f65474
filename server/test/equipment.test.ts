import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTerminalSimulator } from "../src/infrastructure/terminal/simulator";
import { HARDWARE } from "../src/services/equipment/kinds";
import { MAIL_LOGIN, startMailServer, startPrinter } from "./support/equipment";
import { useServer } from "./support/server";

let simulator, printer, mail;
beforeAll(async () => {
  [simulator, printer, mail] = await Promise.all([
    startTerminalSimulator(),
    startPrinter(),
    startMailServer(),
  ]);
});
afterAll(() => Promise.all([simulator.close(), printer.switchOff(), mail.close()]));

async function testAll(venue) {
  const terminal = await venue.post("/terminals", { name: "Bar", url: simulator.url });
  const { id } = await venue.post("/printers", {
    name: "Bar",
    host: printer.host,
    port: printer.port,
  });
  await venue.put("/mail", mail.settings);
  const paths = [`/terminals/${terminal.id}/test`, `/printers/${id}/test`, "/mail/test"];
  return Promise.all(paths.map((path) => venue.post(path)));
}

describe("settings", () => {
  const server = useServer({ localDevices: "all" });
  const hardwareOf = (venue) => server.app.context.readVenue(venue.id).get(HARDWARE, venue.id);

  test("no reply, log entry or till is given a secret, and tills no address", async () => {
    const venue = await server.signUp();
    const replies = [
      await venue.post("/terminals", { name: "Bar", url: simulator.url, apiKey: "a secret key" }),
      await venue.get("/terminals"),
      await venue.put("/mail", mail.settings),
      await venue.get("/mail"),
      await server.app.context.db.selectFrom("auditLog").selectAll().execute(),
    ];
    expect(JSON.stringify(replies)).not.toContain("secret");
    expect([replies[0].hasApiKey, replies[3].mail.hasPassword]).toEqual([true, true]);
    expect(await hardwareOf(venue)).toMatchObject({ canEmail: true, terminals: [{ name: "Bar" }] });
    expect(JSON.stringify(await hardwareOf(venue))).not.toMatch(/secret|127\.0\.0\.1/);
  });

  test("only an owner sees or changes them", async () => {
    const manager = await (await server.signUp()).hire("manager");
    for (const path of ["/terminals", "/printers", "/mail"]) {
      expect((await manager.send("GET", path)).status).toBe(403);
    }
  });

  test("a device has one terminal, and none once that is retired", async () => {
    const venue = await server.signUp();
    const deviceIds = [venue.signedIn.device.id];
    await venue.post("/terminals", { name: "Old", url: simulator.url, deviceIds });
    const { id } = await venue.post("/terminals", { name: "New", url: simulator.url, deviceIds });
    expect((await hardwareOf(venue)).terminals).toMatchObject([{ deviceIds: [] }, { deviceIds }]);
    await venue.delete(`/terminals/${id}`);
    expect((await hardwareOf(venue)).terminals).toMatchObject([{ name: "Old", deviceIds: [] }]);
  });

  test("a device that signs in again keeps its id and name by its key, until an owner signs it out", async () => {
    const venue = await server.signUp();
    const { account } = await venue.hire("staff");
    const signIn = (deviceKey) => server.client().post("/auth/login", { ...account, deviceKey });
    const key = "k".repeat(32);
    const first = await signIn(key);
    const { id, receiptPrefix } = first.device;
    await venue.patch(`/devices/${id}`, { name: "Bar till" });
    const { device } = await signIn(key);
    expect(device).toMatchObject({ id, name: "Bar till", shared: false });
    expect(device.receiptPrefix).not.toBe(receiptPrefix);
    expect((await server.client(first.token).send("GET", "/sync")).status).toBe(401);

    for (const guess of [id, "j".repeat(32), undefined])
      expect((await signIn(guess)).device.id).not.toBe(id);
    const elsewhere = { ...(await server.signUp()).account, deviceKey: key };
    expect((await server.client().post("/auth/login", elsewhere)).device.id).not.toBe(id);
    await venue.delete(`/devices/${id}`);
    expect((await signIn(key)).device.id).not.toBe(id);
  });

  test("bad addresses and other venues' devices are refused beside their fields", async () => {
    const [venue, other] = [await server.signUp(), await server.signUp()];
    const fieldsOf = async (path, body) =>
      Object.keys((await venue.send("POST", path, { name: "Bar", ...body })).body.fields);
    expect(await fieldsOf("/terminals", { url: "terminal" })).toEqual(["url"]);
    expect(await fieldsOf("/printers", { host: "bar printer", port: 0 })).toEqual(["host", "port"]);
    const deviceIds = [other.signedIn.device.id];
    expect(await fieldsOf("/printers", { host: printer.host, deviceIds })).toEqual(["deviceIds"]);
  });

  test("a saved mail password is kept for the same server, and asked for again for another", async () => {
    const venue = await server.signUp();
    await venue.put("/mail", mail.settings);
    await venue.put("/mail", { ...mail.settings, password: "", from: "bar@example.test" });
    expect(await venue.post("/mail/test")).toMatchObject({ ok: true });
    const moved = await venue.send("PUT", "/mail", {
      ...mail.settings,
      password: "",
      host: "localhost",
    });
    expect(moved.body.fields).toHaveProperty("password");
  });

  test("the mail test says what is wrong, and never falls back to no encryption", async () => {
    const venue = await server.signUp();
    await venue.put("/mail", { ...mail.settings, password: `not ${MAIL_LOGIN.password}` });
    expect((await venue.post("/mail/test")).message).toContain("user name or password");
    await venue.put("/mail", { ...mail.settings, security: "starttls" });
    expect(await venue.post("/mail/test")).toMatchObject({ ok: false });
  });
});

describe("a server with several venues", () => {
  const server = useServer();

  test("lets only the first reach its own network", async () => {
    const first = await server.signUp({ trial: true });
    await server.advance(1000);
    const second = await server.signUp({ trial: true });
    const sent = () => [printer.jobs.length, mail.letters.length];
    const [printed, mailed] = sent();
    for (const result of await testAll(second)) expect(result.message).toContain("LOCAL_DEVICES");
    expect(sent()).toEqual([printed, mailed]);
    expect((await testAll(first)).map(({ ok }) => ok)).toEqual([true, true, true]);
    await expect.poll(sent).toEqual([printed + 1, mailed + 1]);
  });
});
