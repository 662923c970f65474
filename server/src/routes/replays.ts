import { Refusal } from "@tillhouse/core/refusal";
import type { FastifyRequest } from "fastify";
import { logFailure } from "../infrastructure/log";
import { actorOf } from "../services/access/sessions";
import { clearReplay, fileReplay, type Replay } from "../services/sales/refusedReplays";
import type { Api } from "./api";

function replayIn({ method, url, headers, body }: FastifyRequest): Replay | null {
  const fields = body as Record<string, unknown> | null | undefined;
  if (fields?.offline !== true) return null;
  const { approval: _approval, ...sent } = fields;
  const key = [sent.id, headers["idempotency-key"]].find((each) => typeof each === "string");
  return { route: `${method} ${url}`, body: sent, key };
}

/**
 * A write marked `offline` has already happened, so whatever refuses it, it is kept under "needs
 * attention". Call it in each group of routes that takes such writes.
 */
export function keepRefusedReplays({ http, context }: Api): void {
  http.addHook("onError", async (request, _reply, error) => {
    const replay = replayIn(request);
    if (!replay || !(error instanceof Refusal)) return;
    const { session } = request;
    await context
      .writeVenue(session.venueId, (tx) => fileReplay(tx, replay, error), {
        actor: actorOf(session),
      })
      .catch((failure) => logFailure("Filing a refused write", failure));
  });

  http.addHook("preSerialization", async (request, reply) => {
    const replay = reply.statusCode < 300 && replayIn(request);
    if (!replay) return;
    await clearReplay(context, request.session.venueId, replay).catch((failure) =>
      logFailure("Clearing a refused write", failure),
    );
  });
}
