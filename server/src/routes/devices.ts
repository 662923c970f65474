import * as z from "zod";
import {
  listDevices,
  needDevice,
  revokeDevice,
  updateDevice,
  viewDevice,
} from "../services/access/devices";
import * as field from "../services/fields";
import type { Api } from "./api";

export function deviceRoutes(api: Api): void {
  api.route(
    "GET /devices",
    { role: "manager", summary: "List the signed-in devices" },
    async ({ records }) => ({
      items: await listDevices(records, api.context.clock()),
    }),
  );

  api.route(
    "GET /devices/:id",
    { role: "manager", summary: "Read one device" },
    async ({ records, params }) => viewDevice(records, await needDevice(records, params.id)),
  );

  api.write(
    "PATCH /devices/:id",
    {
      role: "manager",
      summary: "Rename a device, or enrol it as shared",
      body: z.object({ name: field.name.optional(), shared: z.boolean().optional() }),
    },
    (tx, { params, body }) => updateDevice(tx, params.id, body),
  );

  api.write(
    "DELETE /devices/:id",
    { role: "owner", summary: "Sign a device out" },
    (tx, { params }) => revokeDevice(tx, params.id),
  );
}
