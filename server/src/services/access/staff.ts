import { hashPin } from "@tillhouse/core/access/pin";
import { accessWhenLocked, may } from "@tillhouse/core/access/roles";
import { clash, forbidden, invalid, Refusal } from "@tillhouse/core/refusal";
import { type Role, ROLES, type Staff } from "@tillhouse/core/venue/types";
import * as z from "zod";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import * as field from "../fields";
import { STAFF } from "../kinds";
import { createRecord, defineResource, updateRecord } from "../resources";
import { resendStaff } from "./devices";
import { pinSaltOf } from "./sessions";

const taken = (name: string, why: string): Refusal =>
  new Refusal("clash", `${name}_taken`, why, { [name]: why });

async function needAnotherOwner(tx: VenueTx, others: readonly Staff[]): Promise<void> {
  const accounts = await tx.db
    .selectFrom("credentials")
    .select("staffId")
    .where("venueId", "=", tx.venueId)
    .where("passwordHash", "is not", null)
    .execute();
  if (
    others.some(
      ({ id, role }) => role === "owner" && accounts.some(({ staffId }) => staffId === id),
    )
  )
    return;
  throw clash("last_owner", "A venue needs an owner who can sign in. Add another owner first.");
}

const staff = defineResource({
  kind: STAFF,
  schema: z.object({
    name: field.name,
    role: z.enum(ROLES),
    pinHash: z.string(),
    email: field.email.nullish(),
    hourlyRate: field.pence.optional(),
    active: z.boolean().optional(),
  }),
  defaults: () => ({ email: null, hourlyRate: 0, active: true }),
  async check(tx, member, before) {
    const others = (await tx.all(STAFF)).filter(({ id, active }) => active && id !== member.id);
    if (member.active && others.some(({ pinHash }) => pinHash === member.pinHash)) {
      throw taken("pin", "Someone else here has that PIN. Choose another.");
    }
    const stillOwns = member.role === "owner" && member.active && member.email;
    if (before?.role === "owner" && before.active && before.email && !stillOwns)
      await needAnotherOwner(tx, others);
  },
  titleOf: ({ name }) => name,
});

export const staffSchema = staff.schema
  .omit({ pinHash: true })
  .extend({ pin: field.pin, password: field.password.optional() });

/** A request's fields, with the password already hashed: that is too slow to do inside a write. */
type StaffInput = Omit<z.output<typeof staffSchema>, "password"> & {
  id?: string;
  passwordHash?: string;
};

/** Hashes never go out by REST; pay and email only to the back office. */
export function viewStaff(
  { pinHash: _pinHash, email, hourlyRate, ...member }: Staff,
  access: Role,
): Staff {
  return may(access, "backOffice") ? { ...member, email, hourlyRate } : member;
}

export function refuseUnlessMayManage(access: Role, ...roles: (Role | undefined)[]): void {
  if (roles.includes("owner") && !may(access, "ownerSettings")) {
    throw forbidden("Only an owner, with their password, can manage owners.", "needs_owner");
  }
}

/** Signs out the devices that someone signed in, apart from the one that is asking. */
async function signOutDevicesOf(
  tx: VenueTx,
  staffId: string,
  except: string | null,
): Promise<void> {
  await tx.db
    .deleteFrom("sessions")
    .where("venueId", "=", tx.venueId)
    .where("staffId", "=", staffId)
    .where("id", "!=", except ?? "")
    .execute();
  tx.recheckSessions();
}

export async function setCredentials(
  tx: VenueTx,
  staffId: string,
  email: string | null | undefined,
  newHash: string | undefined,
): Promise<void> {
  if (newHash && !email)
    throw invalid("email", "A password needs an email address to sign in with.");
  const { venueId, db } = tx;
  const old = await db
    .deleteFrom("credentials")
    .where("venueId", "=", venueId)
    .where("staffId", "=", staffId)
    .returning("passwordHash")
    .executeTakeFirst();
  if (old && (newHash || !email)) await signOutDevicesOf(tx, staffId, tx.actor.deviceId);
  if (!email) return;
  const added = await db
    .insertInto("credentials")
    .values({ venueId, staffId, email, passwordHash: newHash ?? old?.passwordHash ?? null })
    .onConflict((conflict) => conflict.doNothing())
    .returning("email")
    .executeTakeFirst();
  if (!added) throw taken("email", "That email address is already in use.");
}

export async function createStaff(
  tx: VenueTx,
  { pin, passwordHash, ...input }: StaffInput,
): Promise<Staff> {
  const member = await createRecord(tx, staff, {
    ...input,
    pinHash: hashPin(pin, await pinSaltOf(tx)),
  });
  await setCredentials(tx, member.id, member.email, passwordHash);
  return member;
}

/** Locks every device that is in someone's hands or under their sign-in, at their new rank. */
async function rerankDevices(tx: VenueTx, member: Staff, before: Staff): Promise<void> {
  // The kitchen's copy holds different records from a till's, so crossing over means signing in afresh.
  const crossesOver = may(member.role, "sell") !== may(before.role, "sell");
  if (!member.active || crossesOver) await signOutDevicesOf(tx, member.id, null);
  const sessions = await tx.db
    .selectFrom("sessions")
    .selectAll()
    .where("venueId", "=", tx.venueId)
    .where((eb) => eb.or({ staffId: member.id, actingStaffId: member.id }))
    .execute();
  for (const session of sessions) {
    const own = session.staffId === member.id;
    const role = own ? member.role : session.role;
    const shared = own && !may(role, "approve") ? 0 : session.shared;
    await tx.db
      .updateTable("sessions")
      .set({ role, shared, actingStaffId: null, access: accessWhenLocked(role) })
      .where("id", "=", session.id)
      .execute();
  }
  await resendStaff(tx);
}

export async function updateStaff(
  tx: VenueTx,
  id: string,
  { pin, passwordHash, ...patch }: Partial<StaffInput>,
  access: Role,
): Promise<Staff> {
  const before = await tx.need(STAFF, id);
  refuseUnlessMayManage(access, before.role, patch.role);
  const pinHash = pin && hashPin(pin, await pinSaltOf(tx));
  const member = await updateRecord(tx, staff, id, { ...patch, pinHash });
  if (passwordHash || member.email !== before.email)
    await setCredentials(tx, id, member.email, passwordHash);
  if (passwordHash)
    await tx.audit({
      action: "staff.passwordChanged",
      subjectId: id,
      summary: `Changed ${member.name}'s password`,
    });
  if (member.role !== before.role || member.active !== before.active)
    await rerankDevices(tx, member, before);
  return member;
}
