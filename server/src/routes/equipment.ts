import * as z from "zod";
import { testMail, testPrinter, testTerminal } from "../services/equipment/checks";
import { mailAccountOf, mailInput, saveMailAccount, viewMail } from "../services/equipment/mail";
import { printers } from "../services/equipment/printers";
import { terminals, viewTerminal } from "../services/equipment/terminals";
import * as field from "../services/fields";
import type { Api } from "./api";
import { resourceRoutes } from "./resource";

export function equipmentRoutes(api: Api): void {
  const { context } = api;
  const role = "owner";

  resourceRoutes(api, "/terminals", terminals, { read: role, write: role, view: viewTerminal });
  api.route(
    "POST /terminals/:id/test",
    { role, summary: "Ask a linked terminal whether it is ready" },
    ({ records, params }) => testTerminal(context, records, params.id),
  );

  resourceRoutes(api, "/printers", printers, { read: role, write: role });
  api.route(
    "POST /printers/:id/test",
    { role, summary: "Print a test page" },
    ({ records, params }) => testPrinter(context, records, params.id),
  );

  api.route("GET /mail", { role, summary: "Read the mail server's settings" }, ({ records }) =>
    mailAccountOf(records).then(viewMail),
  );
  api.write(
    "PUT /mail",
    { role, summary: "Set the mail server", body: mailInput },
    (tx, { body }) => saveMailAccount(tx, body).then(viewMail),
  );
  api.write("DELETE /mail", { role, summary: "Turn email off" }, (tx) =>
    saveMailAccount(tx, null).then(viewMail),
  );
  api.route(
    "POST /mail/test",
    {
      role,
      summary: "Send a test email, by default to the address that receipts come from",
      body: z.object({ to: field.email.optional() }),
    },
    ({ records, body }) => testMail(context, records, body.to),
  );
}
