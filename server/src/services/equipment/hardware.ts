import type { Hardware } from "@tillhouse/core/hardware/types";
import { invalid } from "@tillhouse/core/refusal";
import type { Stored } from "@tillhouse/core/venue/types";
import * as z from "zod";
import type { Kind } from "../../infrastructure/store/kind";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import { listDevices } from "../access/devices";
import * as field from "../fields";
import { HARDWARE } from "./kinds";

export const host = field
  .text(253)
  .toLowerCase()
  .refine(
    (name) => z.union([z.hostname(), z.ipv6()]).safeParse(name).success,
    "Give a host name or an IP address, such as 192.168.1.50.",
  );
export const port = z.int().min(1).max(65_535);
export const deviceIds = z.array(field.id).max(200).optional();

/** Tells every till what it may know of a change to the equipment. */
export async function publishHardware(tx: VenueTx, change: Partial<Hardware>): Promise<void> {
  const none = { ...tx.stamp(tx.venueId), terminals: [], printers: [], canEmail: false };
  await tx.put(HARDWARE, { ...((await tx.get(HARDWARE, tx.venueId)) ?? none), ...change });
}

/** Takes this one's devices from whichever had them, and gives all that will then be in use. */
export async function claimDevices<T extends Stored & { deviceIds: string[]; active: boolean }>(
  tx: VenueTx,
  kind: Kind<T>,
  record: T,
  before: T | undefined,
): Promise<T[]> {
  const known = (await listDevices(tx, Date.parse(tx.now))).map(({ id }) => id);
  if (record.deviceIds.some((id) => !known.includes(id) && !before?.deviceIds.includes(id))) {
    throw invalid("deviceIds", "That device is not signed in to this venue.");
  }
  const inUse: T[] = [];
  for (const other of await tx.all(kind)) {
    if (other.id === record.id || !other.active) continue;
    const kept = other.deviceIds.filter((id) => !record.active || !record.deviceIds.includes(id));
    const changed = kept.length < other.deviceIds.length;
    inUse.push(changed ? await tx.put(kind, { ...other, deviceIds: kept }) : other);
  }
  return record.active ? [...inUse, record] : inUse;
}
