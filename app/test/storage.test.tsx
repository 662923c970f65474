import { range } from "@tillhouse/core/collections";
import { storage } from "@/platform/storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const key = (prefix: string, index: number) => prefix + String(index).padStart(4, "0");

test("a phone's storage reads a long queue back in order, from any place in it", async () => {
  const places = range(1200).reverse();
  await storage.write([...places.map((n) => [key("queue/", n), { n }] as const), ["queued", 1]]);
  await storage.write([[key("queue/", 0), undefined]]);

  expect(await storage.values("queue/")).toEqual(range(1199, 1).map((n) => ({ n })));
  expect(await storage.values("queue/", key("queue/", 1198))).toEqual([{ n: 1198 }, { n: 1199 }]);
  expect(await storage.get(key("queue/", 0))).toBeUndefined();
});

test("updates made at once do not overwrite each other", async () => {
  const count = () => storage.update<number>("counter", (n = 0) => [["counter", n + 1]]);
  await Promise.all(range(20).map(count));
  expect(await storage.get("counter")).toBe(20);
});
