import { PROVIDER_NAMES, type ProviderId } from "@tillhouse/core/accounting/types";
import { CallFailed } from "../outbound/guard";
import { PROVIDERS } from "./providers";
import type { ApiCall } from "./types";

const TIMEOUT_MS = 30_000;
const LONGEST_REASON = 400;
const GATEWAY_STATUSES = [502, 503, 504];

export class ProviderRefused extends CallFailed {
  constructor(
    message: string,
    readonly status: number,
    /** From a 429's `Retry-After`. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** How calls leave this server. */
export interface Outlet {
  provider: ProviderId;
  /** Takes every call instead, with the provider's host as the first step of its path. */
  standIn: string | undefined;
  signal?: AbortSignal;
}

export function addressOf({ standIn }: Pick<Outlet, "standIn">, url: string): string {
  return standIn ? url.replace("https:/", standIn.replace(/\/+$/, "")) : url;
}

/** The hosts are the providers' own, never typed by an owner, and no redirect is followed. */
export async function send(outlet: Outlet, url: string, init: RequestInit): Promise<Response> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  const signal = outlet.signal ? AbortSignal.any([outlet.signal, timeout]) : timeout;
  try {
    const reply = await fetch(addressOf(outlet, url), { ...init, signal, redirect: "error" });
    // Read here, so that a reply that is cut short counts as no answer.
    return new Response((await reply.text()) || null, reply);
  } catch {
    outlet.signal?.throwIfAborted();
    throw new CallFailed(`${PROVIDER_NAMES[outlet.provider]} did not answer.`);
  }
}

/** Throws `ProviderRefused` for a definite no, and a plain `CallFailed` if it may have acted. */
export async function callApi<Reply>(
  outlet: Outlet,
  accessToken: string,
  call: ApiCall<Reply>,
): Promise<Reply> {
  const name = PROVIDER_NAMES[outlet.provider];
  const query = new URLSearchParams(call.query).toString().replaceAll("+", "%20");
  const response = await send(outlet, query ? `${call.url}?${query}` : call.url, {
    method: call.method,
    headers: {
      authorization: `Bearer ${accessToken}`,
      accept: "application/json",
      ...(call.method && { "content-type": "application/json" }),
      ...call.headers,
    },
    body: JSON.stringify(call.body),
  });
  const { status } = response;
  if (status === 429) {
    const wait = Number(response.headers.get("retry-after")) * 1000 || 0;
    throw new ProviderRefused(`${name} has had too many calls for now.`, status, wait);
  }
  if (GATEWAY_STATUSES.includes(status))
    throw new CallFailed(`${name} is unavailable (${status}).`);
  const body: unknown = await response.json().catch(() => null);
  const errors = [...new Set(PROVIDERS[outlet.provider].errorsIn(body))].join(" ");
  if (errors || !response.ok) {
    const why = errors.slice(0, LONGEST_REASON) || `It answered with status ${status}.`;
    throw new ProviderRefused(`${name} refused: ${why}`, status);
  }
  const parsed = call.reply.safeParse(body);
  if (!parsed.success) throw new CallFailed(`${name} gave an answer that could not be read.`);
  return parsed.data;
}
