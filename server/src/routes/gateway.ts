import { notFound } from "@tillhouse/core/refusal";
import {
  SIMULATOR_CHOICES,
  SIMULATOR_PATH,
  simulatorPage,
} from "../infrastructure/gateway/simulator";
import { answerAsSimulator, receiveWebhook, simulatedCheckout } from "../services/gateway/webhook";
import type { Api } from "./api";

const FORM = "application/x-www-form-urlencoded";
const SEE_OTHER = 303;

export function gatewayRoutes(api: Api): void {
  const { context, http } = api;
  // A signature covers the body exactly as it was sent.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser(["application/json", FORM], { parseAs: "string" }, (_, body, done) =>
    done(null, body),
  );

  api.public(
    "POST /webhooks/gateway/:venueId",
    { summary: "Report a payment's result, signed as a Standard Webhook", perMinute: 6000 },
    async ({ params, request }) => {
      const headers = request.headers as Record<string, string>;
      await receiveWebhook(context, params.venueId, { body: String(request.body), headers });
      return { received: true };
    },
  );

  http.route<{ Params: { code: string }; Body?: string }>({
    method: ["GET", "POST"],
    url: `${SIMULATOR_PATH}/:code`,
    schema: { hide: true },
    config: { rateLimit: { max: 600, timeWindow: 60_000 } },
    async handler({ params, body }, reply) {
      const found = await simulatedCheckout(context, params.code);
      if (!found) throw notFound("payment");
      const { checkout, payable } = found;
      const chosen = new URLSearchParams(body).get("choice");
      const choice = SIMULATOR_CHOICES.find((each) => each === chosen);
      void reply.header("cache-control", "no-store");
      if (payable && !choice) {
        return reply.type("text/html; charset=utf-8").send(simulatorPage(checkout));
      }
      if (payable && choice) await answerAsSimulator(context, checkout, choice);
      return reply.redirect(checkout.returnPath, SEE_OTHER);
    },
  });
}
