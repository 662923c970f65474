import { notFound } from "@tillhouse/core/refusal";
import type { DeviceProfile } from "@tillhouse/core/sync/protocol";
import { type Instant, toInstant } from "@tillhouse/core/time/venueTime";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import { STAFF } from "../kinds";
import { deviceOf, type Session, UNUSED_LIMIT_MS } from "./sessions";

export interface Device extends DeviceProfile {
  /** Who signed it in. */
  staffId: string;
  createdAt: Instant;
  lastSeenAt: Instant;
}

export const viewDevice = (session: Session): Device => ({
  ...deviceOf(session),
  staffId: session.staffId,
  createdAt: session.createdAt,
  lastSeenAt: session.lastSeenAt,
});

export async function listDevices({ db, venueId }: VenueReader, now: number): Promise<Device[]> {
  const sessions = await db
    .selectFrom("sessions")
    .selectAll()
    .where("venueId", "=", venueId)
    .where("lastSeenAt", ">=", toInstant(now - UNUSED_LIMIT_MS))
    .orderBy("createdAt")
    .execute();
  return sessions.map(viewDevice);
}

export async function needDevice({ db, venueId }: VenueReader, id: string): Promise<Session> {
  const session = await db
    .selectFrom("sessions")
    .selectAll()
    .where("venueId", "=", venueId)
    .where("id", "=", id)
    .executeTakeFirst();
  if (!session) throw notFound("device");
  return session;
}

export async function updateDevice(
  tx: VenueTx,
  id: string,
  patch: { name?: string; shared?: boolean },
): Promise<Device> {
  const before = await needDevice(tx, id);
  const name = patch.name ?? before.name;
  const shared = (patch.shared ?? before.shared) ? 1 : 0;
  await tx.db.updateTable("sessions").set({ name, shared }).where("id", "=", id).execute();
  const summary = `Set ${name} as a ${shared ? "shared" : "personal"} device`;
  await tx.audit({ action: "device.changed", subjectId: id, summary });
  if (shared !== before.shared) {
    // Its copy of the staff must gain or lose their PIN hashes, so they all count as changed.
    for (const member of await tx.all(STAFF)) await tx.put(STAFF, member);
    tx.recheckSessions();
  }
  return viewDevice({ ...before, name, shared });
}

export async function signOutDevice(tx: VenueTx, id: string): Promise<Device> {
  const session = await needDevice(tx, id);
  await tx.db.deleteFrom("sessions").where("id", "=", id).execute();
  await tx.audit({
    action: "device.signedOut",
    subjectId: id,
    summary: `Signed out ${session.name}`,
  });
  tx.recheckSessions();
  return viewDevice(session);
}
