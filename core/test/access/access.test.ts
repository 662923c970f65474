import { randomBytes } from "node:crypto";
import { describe, expect, it } from "vitest";
import { afterWrongTry, clearsCount, NO_LOCKOUT, secondsLocked } from "../../src/access/lockout";
import { hashPin } from "../../src/access/pin";
import { accessByPin, accessWhenLocked, may } from "../../src/access/roles";
import { makeSealKeys, openPin, sealPin } from "../../src/access/sealedPin";

describe("PINs", () => {
  it("hash alike only for one PIN in one venue", () => {
    expect(hashPin("1234", "a")).toBe(hashPin("1234", "a"));
    expect(hashPin("1234", "a")).not.toBe(hashPin("1234", "b"));
    expect(hashPin("1234", "a")).not.toBe(hashPin("1235", "a"));
  });

  it("open only on the server and for the command they were sealed to", () => {
    const { sealKey, openKey } = makeSealKeys(randomBytes);
    const sealed = sealPin("0042", "one", sealKey, randomBytes);
    expect(openPin(sealed, "one", openKey)).toBe("0042");
    expect(openPin(sealed, "two", openKey)).toBeNull();
    expect(openPin(sealed, "one", makeSealKeys(randomBytes).openKey)).toBeNull();
    expect(openPin("not hex", "one", openKey)).toBeNull();
    expect(sealPin("0042", "one", sealKey, randomBytes)).not.toBe(sealed);
  });

  it("lock from the fifth wrong try, for a growing time up to an hour", () => {
    let lockout = NO_LOCKOUT;
    const waits = Array.from({ length: 13 }, () => {
      lockout = afterWrongTry(lockout, 1000);
      return secondsLocked(lockout, 1000);
    });
    expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
  });
});

it("gives a PIN or a locked device less than a password", () => {
  expect(may(accessByPin("owner"), "backOffice")).toBe(true);
  expect(may(accessByPin("owner"), "ownerSettings")).toBe(false);
  expect(may(accessWhenLocked("owner"), "sell")).toBe(true);
  expect(may(accessWhenLocked("owner"), "approve")).toBe(false);
  expect(may(accessWhenLocked("kitchen"), "sell")).toBe(false);
});

it("lets staff's own PIN clear a shared till's wrong tries only after two quiet minutes", () => {
  const count = afterWrongTry(NO_LOCKOUT, 1000);
  const clears = (role, now) => clearsCount(count, role, now);
  expect([clears("staff", 120_999), clears("staff", 121_000), clears("manager", 1001)]).toEqual([
    false,
    true,
    true,
  ]);
});
