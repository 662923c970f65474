import { usedBy } from "@tillhouse/core/hardware/forDevice";
import { PRINTER_COLUMNS } from "@tillhouse/core/hardware/types";
import * as z from "zod";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import * as field from "../fields";
import { defineResource } from "../resources";
import { claimDevices, deviceIds, host, port, publishHardware } from "./hardware";
import { PRINTERS, type StoredPrinter } from "./kinds";

export const printers = defineResource({
  kind: PRINTERS,
  schema: z.object({
    name: field.name,
    host,
    port: port.optional(),
    columns: z.literal(PRINTER_COLUMNS).optional(),
    hasDrawer: z.boolean().optional(),
    deviceIds,
    active: z.boolean().optional(),
  }),
  defaults: () => ({
    port: 9100,
    columns: 42 as const,
    hasDrawer: false,
    deviceIds: [],
    active: true,
  }),
  async check(tx, printer, before) {
    const inUse = await claimDevices(tx, PRINTERS, printer, before);
    await publishHardware(tx, {
      printers: inUse.map((each) => ({
        id: each.id,
        name: each.name,
        hasDrawer: each.hasDrawer,
        deviceIds: each.deviceIds,
      })),
    });
  },
  titleOf: ({ name }) => name,
});

export async function printerOfDevice(
  records: VenueReader,
  deviceId: string | null,
): Promise<StoredPrinter | null> {
  const inUse = (await records.all(PRINTERS)).filter(({ active }) => active);
  return usedBy(inUse, deviceId);
}
