import { clash, type Problem, Refusal, type RefusalKind } from "@tillhouse/core/refusal";

const KINDS: Record<number, RefusalKind> = {
  401: "signed_out",
  403: "forbidden",
  404: "unknown",
  409: "clash",
  429: "too_many",
};

export const refusalFrom = (status: number, { code, message, fields }: Problem): Refusal =>
  new Refusal(KINDS[status] ?? "invalid", code, message, fields);

export const notSignedIn = (): Refusal =>
  new Refusal("signed_out", "signed_out", "Sign in to carry on.");

export const notStored = (): Refusal =>
  clash(
    "not_stored",
    "Not saved: this device's storage is full or blocked. Free some space, or use another device.",
  );

export const needsConnection = (): Refusal =>
  clash("offline", "This needs the server, which can't be reached. Cash still works.");

export const noAnswer = (): Refusal =>
  clash("no_answer", "The server did not answer. Check the bill before you try again.");

export const tooLarge = (): Refusal =>
  new Refusal("invalid", "too_large", "That is too much to send at once. Send it in parts.");
