import { randomBytes } from "node:crypto";
import { makeId, makeReceiptCode } from "@tillhouse/core/ids";

export const newId = (): string => makeId(randomBytes, Date.now());
export const newReceiptCode = (): string => makeReceiptCode(randomBytes, Date.now());
