import { type Problem, Refusal, STATUS_OF } from "@tillhouse/core/refusal";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDiskFull, isOutage, isUnstorableValue } from "../infrastructure/database/errors";
import { logFailure } from "../infrastructure/log";

const problem = (
  status: number,
  code: string,
  message: string,
  fields?: Problem["fields"],
): [number, Problem] => [status, { code, message, fields }];

function describe(error: FastifyError, request: FastifyRequest): [status: number, body: Problem] {
  if (error instanceof Refusal)
    return problem(STATUS_OF[error.kind], error.code, error.message, error.fields);
  if (error.statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit = kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
    return problem(413, "too_large", `That is too large. The limit is ${limit}.`);
  }
  if (error.statusCode === 429)
    return problem(429, "too_many", "Too many requests. Wait a minute and try again.");
  if (
    error.statusCode === 404 ||
    error.code === "FST_ERR_BAD_URL" ||
    error.code === "FST_ERR_MAX_PARAM_LENGTH"
  ) {
    return problem(404, "not_found", "There is nothing at that address.");
  }
  if ((error.statusCode ?? 500) < 500 || isUnstorableValue(error)) {
    const why =
      error.statusCode === 415
        ? "That type of content is not accepted here."
        : "The request could not be read.";
    return problem(422, "invalid", why, { body: why });
  }
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  if (isDiskFull(error)) {
    return problem(
      507,
      "disk_full",
      "The server's disk is full, so nothing was saved. Free some space on it.",
    );
  }
  if (isOutage(error))
    return problem(
      503,
      "database_unavailable",
      "The server cannot reach its database. Try again shortly.",
    );
  return problem(500, "server_error", "Something went wrong on the server.");
}

/** Every error leaves as `{ code, message, fields? }`. */
export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const [status, body] = describe(error, request);
  void reply.code(status).type("application/json").send(body);
}
