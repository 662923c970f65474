import { MAIL_SECURITY, type MailSettings } from "@tillhouse/core/hardware/types";
import { LIMITS } from "@tillhouse/core/limits";
import { clash, invalid } from "@tillhouse/core/refusal";
import * as z from "zod";
import type { MailAccount } from "../../infrastructure/mail/sendMail";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import * as field from "../fields";
import { host, port, publishHardware } from "./hardware";
import { MAIL_ACCOUNTS } from "./kinds";

export const mailInput = z.object({
  host,
  port: port.default(587),
  security: z.enum(MAIL_SECURITY).default("starttls"),
  username: field.text(LIMITS.nameLength).default(""),
  password: z
    .string()
    .max(LIMITS.noteLength)
    .optional()
    .describe("Left out, the saved one is kept."),
  from: field.email,
});

export const mailAccountOf = async (records: VenueReader): Promise<MailAccount | null> =>
  (await records.get(MAIL_ACCOUNTS, records.venueId))?.account ?? null;

export async function needMailAccount(records: VenueReader): Promise<MailAccount> {
  const account = await mailAccountOf(records);
  if (account) return account;
  throw clash(
    "mail_not_set_up",
    "Email is not set up. An owner can add it under Manage, in Email.",
  );
}

export function viewMail(account: MailAccount | null): { mail: MailSettings | null } {
  if (!account) return { mail: null };
  const { password, ...shown } = account;
  return { mail: { ...shown, hasPassword: password !== "" } };
}

/** A saved password is never sent on to another server, or with less protection. */
function passwordFor(input: z.output<typeof mailInput>, saved: MailAccount | null): string {
  if (input.username === "") return "";
  if (input.password) return input.password;
  const same = (["host", "port", "security", "username"] as const).every(
    (name) => saved?.[name] === input[name],
  );
  if (saved && same) return saved.password;
  throw invalid("password", "Type the password for this server.");
}

/** `null` turns email off. */
export async function saveMailAccount(
  tx: VenueTx,
  input: z.output<typeof mailInput> | null,
): Promise<MailAccount | null> {
  const account = input && { ...input, password: passwordFor(input, await mailAccountOf(tx)) };
  await tx.put(MAIL_ACCOUNTS, { ...tx.stamp(tx.venueId), account });
  await publishHardware(tx, { canEmail: account !== null });
  const summary = account ? `Set email to go through ${account.host}` : "Turned email off";
  await tx.audit({ action: "mail.changed", summary });
  return account;
}
