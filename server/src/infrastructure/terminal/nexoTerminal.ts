import { randomUUID } from "node:crypto";
import { CallFailed, type Reach, whenCallFails } from "../outbound/guard";
import { postJson } from "../outbound/postJson";
import { answerIn, type NexoReply, readReply, reasonFor, statusIn } from "./nexoReplies";
import {
  type Category,
  categoryOf,
  envelope,
  referenceTo,
  requestBody,
  serviceIdFor,
  TRIAL_HEADER,
} from "./nexoRequests";
import type { CardTerminal } from "./types";

export interface NexoLink {
  url: string;
  poiId: string;
  apiKey: string;
  asksForTip: boolean;
  reach: Reach;
  trial: boolean;
  signal?: AbortSignal;
}

/** How long vendors give a guest at the terminal before the till should ask what happened. */
const GUEST_MS = 150_000;
const ENQUIRY_MS = 10_000;
/** These turn a request away before any terminal sees it. */
const TURNED_AWAY = new Set([400, 401, 403, 404, 405]);

/** nexo Sale-to-POI, as JSON posted over HTTP. */
export function nexoTerminal(link: NexoLink): CardTerminal {
  /** Throws `CallFailed` when the terminal certainly did not act; `null` is no usable reply. */
  async function exchange(
    category: Category,
    body: object,
    serviceId = serviceIdFor(randomUUID()),
    timeoutMs = ENQUIRY_MS,
  ): Promise<NexoReply | null> {
    const reply = await postJson({
      url: link.url,
      reach: link.reach,
      signal: link.signal,
      timeoutMs,
      headers: {
        ...(link.apiKey && { "x-api-key": link.apiKey }),
        ...(link.trial && { [TRIAL_HEADER]: "true" }),
      },
      body: envelope(category, serviceId, link.poiId, body),
    });
    if (reply.lost) return null;
    const read = readReply(reply.text, serviceId);
    if (read || !TURNED_AWAY.has(reply.status)) return read;
    throw new CallFailed(`The terminal's address answered ${reply.status}. Check it and the key.`);
  }

  return {
    send: (request) =>
      exchange(
        categoryOf(request.action),
        requestBody(request, link.poiId, link.asksForTip),
        request.serviceId,
        GUEST_MS,
      ).then(
        answerIn,
        whenCallFails((reason) => ({ result: "declined", reason })),
      ),

    status: (request) =>
      exchange("TransactionStatus", { MessageReference: referenceTo(request, link.poiId) }).then(
        (reply) => statusIn(reply, request.serviceId),
        whenCallFails(() => ({ result: "unknown" })),
      ),

    async abort(request) {
      const MessageReference = referenceTo(request, link.poiId);
      await exchange("Abort", { AbortReason: "MerchantAbort", MessageReference });
    },

    async test() {
      const reply = await exchange("Diagnosis", { HostDiagnosisFlag: false });
      const response = reply?.DiagnosisResponse?.Response;
      if (!response) throw new CallFailed("That address did not answer as a nexo terminal does.");
      if (response.Result === "Failure") throw new CallFailed(reasonFor(response.ErrorCondition));
    },
  };
}
