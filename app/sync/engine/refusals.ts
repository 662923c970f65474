import { clash, Refusal } from "@tillhouse/core/refusal";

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
