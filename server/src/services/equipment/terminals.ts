import { usedBy } from "@tillhouse/core/hardware/forDevice";
import type { TerminalSettings } from "@tillhouse/core/hardware/types";
import { LIMITS } from "@tillhouse/core/limits";
import * as z from "zod";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import { nexoTerminal } from "../../infrastructure/terminal/nexoTerminal";
import type { CardTerminal } from "../../infrastructure/terminal/types";
import type { Context } from "../context";
import * as field from "../fields";
import { defineResource } from "../resources";
import { claimDevices, deviceIds, publishHardware } from "./hardware";
import { type StoredTerminal, TERMINALS } from "./kinds";
import { reachOf } from "./reach";

export const terminals = defineResource({
  kind: TERMINALS,
  schema: z.object({
    name: field.name,
    url: field
      .text(LIMITS.noteLength)
      .refine(
        (url) => /^https?:\/\/[^\s#@]+$/.test(url) && URL.canParse(url),
        "Give an address such as https://192.168.1.60:8443/nexo.",
      ),
    poiId: field.name.optional(),
    apiKey: field
      .text()
      .regex(/^[ -~]*$/, "A key has only plain letters, digits and signs.")
      .optional(),
    asksForTip: z.boolean().optional(),
    deviceIds,
    active: z.boolean().optional(),
  }),
  defaults: () => ({
    poiId: "terminal-1",
    apiKey: "",
    asksForTip: false,
    deviceIds: [],
    active: true,
  }),
  async check(tx, terminal, before) {
    const inUse = await claimDevices(tx, TERMINALS, terminal, before);
    await publishHardware(tx, {
      terminals: inUse.map((each) => ({
        id: each.id,
        name: each.name,
        asksForTip: each.asksForTip,
        deviceIds: each.deviceIds,
      })),
    });
  },
  titleOf: ({ name }) => name,
});

export const viewTerminal = ({ apiKey, ...shown }: StoredTerminal): TerminalSettings => ({
  ...shown,
  hasApiKey: apiKey !== "",
});

/** `null` for a device that uses a standalone machine. */
export async function terminalOfDevice(
  records: VenueReader,
  deviceId: string | null,
): Promise<StoredTerminal | null> {
  const inUse = (await records.all(TERMINALS)).filter(({ active }) => active);
  return usedBy(inUse, deviceId);
}

export const connectTerminal = async (
  context: Context,
  terminal: StoredTerminal,
  trial: boolean,
  signal?: AbortSignal,
): Promise<CardTerminal> =>
  nexoTerminal({ ...terminal, reach: await reachOf(context, terminal.venueId), trial, signal });
