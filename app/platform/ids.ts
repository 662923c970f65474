import { getRandomValues } from "expo-crypto";

export const randomBytes = (length: number): Uint8Array => getRandomValues(new Uint8Array(length));
