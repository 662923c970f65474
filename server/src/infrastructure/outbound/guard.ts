import { lookup } from "node:dns/promises";
import ipaddr from "ipaddr.js";

/** A call that failed, in words fit to show to the owner. */
export class CallFailed extends Error {}

/** Trying the same call again would get the same answer. */
export class CallRefused extends CallFailed {}

/** For `catch`: turns a failed call into a value, and lets any other error through. */
export const whenCallFails =
  <const T>(instead: (why: string) => T) =>
  (error: unknown): T => {
    if (error instanceof CallFailed) return instead(error.message);
    throw error;
  };

/** `local` also takes in the server's own machine and network. */
export type Reach = "internet" | "local";

const LOCAL_RANGES = new Set(["private", "loopback", "uniqueLocal", "carrierGradeNat"]);

/** Link-local, multicast, translated and reserved addresses are never called. */
export function mayCall(address: string, reach: Reach): boolean {
  const range = ipaddr.process(address).range();
  return range === "unicast" || (reach === "local" && LOCAL_RANGES.has(range));
}

/**
 * Resolves a host that an owner typed. Callers connect to the address returned, never to the name,
 * so that a second DNS answer cannot send them somewhere else.
 */
export async function vettedAddress(host: string, reach: Reach): Promise<string> {
  const found = await lookup(host, { all: true, verbatim: false }).catch(() => []);
  const [first] = found;
  if (!first) throw new CallFailed(`“${host}” could not be found. Check the address.`);
  if (found.every(({ address }) => mayCall(address, reach))) return first.address;
  throw new CallFailed(
    found.every(({ address }) => mayCall(address, "local"))
      ? `“${host}” is on the server's own network, which this venue may not use. Whoever runs the server can allow it with LOCAL_DEVICES=all.`
      : `“${host}” is a reserved address, which the server never calls.`,
  );
}
