import Fastify from "fastify";
import * as z from "zod";
import type { Clock } from "../clock";
import { TRIAL_HEADER } from "./nexoRequests";
import {
  type Behaviour,
  BEHAVIOURS,
  failure,
  moneyRequests,
  type SimulatedTransaction,
  transact,
} from "./simulatedTerminal";

export interface SimulatorOptions {
  port?: number;
  host?: string;
  /** What it does unless told otherwise by `next`. */
  behaviour?: Behaviour;
  clock?: Clock;
}

export interface TerminalSimulator {
  /** The address to give a linked terminal. */
  url: string;
  /** All that it has approved, oldest first. */
  transactions: readonly SimulatedTransaction[];
  /** What it does with the coming requests, in order. */
  next(...behaviours: Behaviour[]): void;
  /** How many requests are stalled. */
  waiting(): number;
  /** The guest finishes at last: every stalled request is approved. */
  finish(): void;
  /** Cuts every connection, as a failing network would. Stalled requests go on waiting. */
  hangUp(): void;
  close(): Promise<void>;
}

const reference = z.object({ MessageReference: z.object({ ServiceID: z.string() }) }).optional();

const message = z.object({
  SaleToPOIRequest: moneyRequests.extend({
    MessageHeader: z.looseObject({
      MessageCategory: z.enum(["Payment", "Reversal", "Abort", "TransactionStatus", "Diagnosis"]),
      ServiceID: z.string().regex(/^[A-Za-z0-9]{1,10}$/),
      POIID: z.string(),
    }),
    AbortRequest: reference,
    TransactionStatusRequest: reference,
  }),
});
type NexoRequest = z.infer<typeof message>["SaleToPOIRequest"];

const bodyFor = ({ MessageHeader }: NexoRequest, body: object): object => ({
  [`${MessageHeader.MessageCategory}Response`]: body,
});
const headerFor = ({ MessageHeader }: NexoRequest): object => ({
  MessageHeader: { ...MessageHeader, MessageType: "Response" },
});

/** A nexo terminal that moves no money. Like a real one, it charges again if asked again. */
export async function startTerminalSimulator(
  options: SimulatorOptions = {},
): Promise<TerminalSimulator> {
  const { clock = Date.now } = options;
  const transactions: SimulatedTransaction[] = [];
  const queued: Behaviour[] = [];
  const answered = new Map<string, object>();
  const stalled = new Map<string, (aborted: boolean) => void>();
  const finish = (): void => stalled.forEach((resume) => resume(false));

  async function moveMoney(request: NexoRequest, behaviour: Behaviour): Promise<object> {
    const { ServiceID } = request.MessageHeader;
    const aborted =
      behaviour === "stall" && (await new Promise((resume) => stalled.set(ServiceID, resume)));
    stalled.delete(ServiceID);
    const body = aborted ? failure("Aborted") : transact(transactions, request, behaviour, clock());
    answered.set(ServiceID, {
      ...headerFor(request),
      RepeatedResponseMessageBody: bodyFor(request, body),
    });
    return body;
  }

  function statusOf(serviceId: string): object {
    const RepeatedMessageResponse = answered.get(serviceId);
    if (RepeatedMessageResponse)
      return { Response: { Result: "Success" }, RepeatedMessageResponse };
    return failure(stalled.has(serviceId) ? "InProgress" : "NotFound");
  }

  const app = Fastify({ forceCloseConnections: true });
  app.post("/nexo", async (call, reply) => {
    const parsed = message.safeParse(call.body);
    if (!parsed.success) return reply.code(400).send({ message: z.prettifyError(parsed.error) });
    const request = parsed.data.SaleToPOIRequest;
    const answer = (body: object): object => ({
      SaleToPOIResponse: { ...headerFor(request), ...bodyFor(request, body) },
    });
    if (request.AbortRequest) {
      stalled.get(request.AbortRequest.MessageReference.ServiceID)?.(true);
      return reply.send();
    }
    if (request.TransactionStatusRequest) {
      return answer(statusOf(request.TransactionStatusRequest.MessageReference.ServiceID));
    }
    if (call.headers[TRIAL_HEADER] !== "true") return answer(failure("NotAllowed"));
    if (!request.PaymentRequest && !request.ReversalRequest) {
      return answer({ Response: { Result: "Success" } });
    }
    const behaviour = queued.shift() ?? options.behaviour ?? "approve";
    const body = await moveMoney(request, behaviour);
    if (behaviour !== "drop") return answer(body);
    reply.hijack().raw.destroy();
    return reply;
  });

  for (const behaviour of BEHAVIOURS) {
    app.post(`/next/${behaviour}`, async () => ({ queued: queued.push(behaviour) }));
  }
  app.post("/finish", async (_call, reply) => {
    finish();
    return reply.code(204).send();
  });
  app.get("/transactions", async () => ({ items: transactions, waiting: stalled.size }));

  const origin = await app.listen({ port: options.port ?? 0, host: options.host ?? "127.0.0.1" });
  return {
    url: `${origin}/nexo`,
    transactions,
    next: (...behaviours) => void queued.push(...behaviours),
    waiting: () => stalled.size,
    finish,
    hangUp: () => app.server.closeAllConnections(),
    close: () => app.close(),
  };
}
