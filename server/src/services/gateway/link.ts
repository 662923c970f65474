import type { GatewayKind } from "@tillhouse/core/guest/types";
import { LIMITS } from "@tillhouse/core/limits";
import { invalid } from "@tillhouse/core/refusal";
import type { Stored } from "@tillhouse/core/venue/types";
import * as z from "zod";
import { privateKind } from "../../infrastructure/store/kind";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import * as field from "../fields";
import { venueOf } from "../kinds";

export interface GatewayLink {
  url: string;
  apiKey: string;
  webhookSecret: string;
}

/** Unlinking keeps the details, since payments under way and refunds still need them. */
const LINKS = privateKind<Stored & GatewayLink & { active: boolean }>("gatewayLink");

const isProtected = (url: string): boolean =>
  /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)[:/])[^\s#@]*$/.test(url) && URL.canParse(url);

export const linkInput = z.object({
  url: field
    .text(LIMITS.noteLength)
    .refine(isProtected, "Give an address that starts with https://."),
  apiKey: field
    .text(LIMITS.noteLength)
    .regex(/^[ -~]*$/, "A key has only plain letters, digits and signs.")
    .optional()
    .describe("Left out, the saved one is kept."),
  webhookSecret: field
    .text()
    .regex(
      /^(whsec_([A-Za-z\d+/]{4}){8,21}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?)?$/,
      "Paste the whole secret, which starts with whsec_.",
    )
    .optional()
    .describe("Left out, the saved one is kept."),
});

export const gatewayLinkOf = (
  records: VenueReader,
): Promise<(GatewayLink & { active: boolean }) | undefined> => records.get(LINKS, records.venueId);

export async function gatewayKindOf(records: VenueReader): Promise<GatewayKind> {
  if ((await gatewayLinkOf(records))?.active) return "linked";
  return (await venueOf(records)).trial ? "simulator" : "none";
}

export async function linkGateway(tx: VenueTx, input: z.output<typeof linkInput>): Promise<void> {
  const saved = await gatewayLinkOf(tx);
  // A saved key is never sent on to another address.
  const kept = saved?.url === input.url ? saved : undefined;
  const apiKey = input.apiKey || kept?.apiKey;
  const webhookSecret = input.webhookSecret || kept?.webhookSecret;
  if (!apiKey) throw invalid("apiKey", "Give this gateway's API key.");
  if (!webhookSecret) throw invalid("webhookSecret", "Give this gateway's webhook secret.");
  const { url } = input;
  await tx.put(LINKS, { ...tx.stamp(tx.venueId), url, apiKey, webhookSecret, active: true });
  const summary = `Set online payments to go through ${new URL(url).host}`;
  await tx.audit({ action: "gateway.changed", summary });
}

export async function unlinkGateway(tx: VenueTx): Promise<void> {
  const saved = await tx.get(LINKS, tx.venueId);
  if (!saved?.active) return;
  await tx.put(LINKS, { ...saved, active: false });
  await tx.audit({ action: "gateway.changed", summary: "Unlinked the payment gateway" });
}
