import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

export const PIN_PATTERN = /^\d{4}$/;

/**
 * One salt serves a whole venue, so that one quick hash finds the person. No hash can protect
 * four digits from whoever holds it; limiting who gets the hashes, and the lock-out, do that.
 */
export const hashPin = (pin: string, salt: string): string =>
  bytesToHex(sha256(utf8ToBytes(`${salt}:${pin}`)));
