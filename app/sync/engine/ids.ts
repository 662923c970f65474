import type { RandomBytes } from "@tillhouse/core/access/sealedPin";
import type { BillOpening } from "@tillhouse/core/commands/types";

export const randomHex = (randomBytes: RandomBytes, length: number): string =>
  Array.from(randomBytes(length), (byte) => byte.toString(16).padStart(2, "0")).join("");

/** A version 4 UUID. `crypto.randomUUID` is missing on plain HTTP, where selling must still work. */
export const randomUuid = (randomBytes: RandomBytes): string =>
  randomHex(randomBytes, 16).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-a$4-");

/** The empty number is filled in as the command is stored. */
export const openingFor = (
  randomBytes: RandomBytes,
  details: Omit<BillOpening, "number" | "receiptCode">,
): BillOpening => ({ number: "", receiptCode: randomHex(randomBytes, 16), ...details });
