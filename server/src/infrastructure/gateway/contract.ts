import * as z from "zod";
import { CallFailed, type Reach } from "../outbound/guard";
import { postJson } from "../outbound/postJson";

/* The gateway contract, as docs/online-ordering.md gives it. */

interface Call {
  /** The same on every try, so a gateway acts once for each. */
  id: string;
  amount: number;
  currency: string;
}

/** The customer gives their card on the gateway's own page. */
export interface CheckoutCall extends Call {
  type: "payment" | "hold";
  description: string;
  returnUrl: string;
  expiresAt: string;
}

export interface FollowUpCall extends Call {
  type: "capture" | "release" | "refund";
  /** The id of the hold or payment that it follows, and the gateway's own reference for that. */
  of: string;
  reference: string | null;
}

const words = z
  .string()
  .transform((text) => [...text].slice(0, 200).join(""))
  .nullish();

export const resultSchema = z.object({
  status: z.enum(["succeeded", "failed"]),
  reference: words,
  failure: words,
  /** When a hold lapses. */
  expiresAt: z.iso.datetime({ offset: true }).nullish(),
});
export type GatewayResult = z.output<typeof resultSchema>;

const pageSchema = z.object({ url: z.url({ protocol: /^https?$/ }) });
const answerSchema = z.union([resultSchema, z.object({ status: z.literal("pending") })]);

/** Each throws `CallFailed` when there is no clear answer. */
export interface Gateway {
  /** Gives the address of the page to pay on. */
  open(call: CheckoutCall): Promise<string>;
  followUp(call: FollowUpCall): Promise<z.output<typeof answerSchema>>;
}

const TIMEOUT_MS = 15_000;

export function httpGateway(link: {
  url: string;
  apiKey: string;
  reach: Reach;
  signal?: AbortSignal;
}): Gateway {
  async function send<T>(call: Call, schema: z.ZodType<T>): Promise<T> {
    const headers = { authorization: `Bearer ${link.apiKey}`, "idempotency-key": call.id };
    const reply = await postJson({ ...link, headers, body: call, timeoutMs: TIMEOUT_MS });
    if (reply.lost) throw new CallFailed("The gateway did not answer.");
    if (reply.status >= 300) throw new CallFailed(`The gateway answered ${reply.status}.`);
    try {
      return schema.parse(JSON.parse(reply.text));
    } catch {
      throw new CallFailed("The gateway's answer could not be read.");
    }
  }
  return {
    open: async (call) => (await send(call, pageSchema)).url,
    followUp: (call) => send(call, answerSchema),
  };
}
