import { randomBytes } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { makeId, makeReceiptCode } from "../src/ids";

const ones = (length) => new Uint8Array(length).fill(255);

test("an id is a version 7 UUID of its millisecond", () => {
  const at = Date.parse("2022-02-22T19:22:22Z");
  expect(makeId(ones, at)).toBe("017f22e2-79b0-7fff-afff-ffffffffffff");
});

test("a receipt code keeps 128 random bits after the time", () => {
  expect(makeReceiptCode(ones, 1)).toBe(`000000000001${"f".repeat(32)}`);
});

test("later ids sort later, and those of one millisecond differ", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2 ** 47 }), (now) => {
      expect(makeId(ones, now) < makeId(randomBytes, now + 1)).toBe(true);
      expect(makeId(randomBytes, now)).not.toBe(makeId(randomBytes, now));
    }),
    { seed: 7 },
  );
});
