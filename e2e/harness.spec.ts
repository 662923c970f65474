import { Guard } from "./support/guard";
import { expectAccessible } from "./support/looks";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";

test.use({ startTime: "2030-01-07T18:00:00Z" });

test("the server keeps its data and its moved clock through kill -9", async ({ api, server }) => {
  await server.advanceMinutes(24 * 60);
  const before = await api.post("/categories", { name: "Before" });
  await server.restart();
  const after = await api.post("/categories", { name: "After" });

  expect(await api.list("/categories")).toEqual(expect.arrayContaining([before, after]));
  expect(after.createdAt).toMatch(/^2030-01-08T18:0/);
});

test("taps are counted, and a console error is a fault unless allowed", async ({
  till,
  guard,
  server,
}) => {
  await expectAccessible(till);
  expect(await countTaps(till, () => till.getByRole("tab").first().dblclick())).toBe(2);

  const strict = new Guard(server.url);
  strict.watch(till.context());
  guard.allow(/on purpose/);
  await till.evaluate(() => console.error("on purpose"));
  await expect.poll(() => strict.faults()).toEqual([expect.stringContaining("on purpose")]);
});
