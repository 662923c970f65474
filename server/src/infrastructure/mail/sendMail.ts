import { isIP } from "node:net";
import type { MailSettings } from "@tillhouse/core/hardware/types";
import { CallFailed, CallRefused, type Reach, vettedAddress } from "../outbound/guard";

export type MailAccount = Omit<MailSettings, "hasPassword"> & { password: string };

export interface Letter {
  fromName: string;
  to: string;
  subject: string;
  html: string;
  text: string;
}

const TIMEOUT_MS = 15_000;

/** What the other end said is never repeated: it need not be a mail server. */
function explain(error: Error & { code?: string; responseCode?: number }): CallFailed {
  if (error.code === "EAUTH") {
    return new CallFailed("The mail server refused the user name or password.");
  }
  if (error.code === "EENVELOPE" || error.code === "EMESSAGE") {
    const status = error.responseCode ?? 500;
    const why = `The mail server refused the address or the message (${status}).`;
    return status >= 500 ? new CallRefused(why) : new CallFailed(why);
  }
  return new CallFailed(
    `The mail server could not be reached (${error.code ?? "no answer"}). Check the host, the port and the security setting.`,
  );
}

export async function sendMail(account: MailAccount, reach: Reach, letter: Letter): Promise<void> {
  const { default: nodemailer } = await import("nodemailer");
  const transport = nodemailer.createTransport({
    host: await vettedAddress(account.host, reach),
    port: account.port,
    tls: isIP(account.host) ? {} : { servername: account.host },
    secure: account.security === "tls",
    requireTLS: account.security === "starttls",
    ignoreTLS: account.security === "none",
    auth: account.username ? { user: account.username, pass: account.password } : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const { fromName, to, ...content } = letter;
  await transport
    .sendMail({
      ...content,
      from: { name: fromName, address: account.from },
      to: { name: "", address: to },
    })
    .catch((error: Error) => Promise.reject(explain(error)));
}
