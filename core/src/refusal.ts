export type RefusalKind = "signed_out" | "forbidden" | "unknown" | "clash" | "invalid" | "too_many";

/** The body of every API error. The message is fit to show to staff. */
export interface Problem {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** A rule said no. The server sends its `kind` as a status; a device shows the message. */
export class Refusal extends Error implements Problem {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const clash = (code: string, message: string): Refusal =>
  new Refusal("clash", code, message);

export const invalid = (field: string, why: string): Refusal =>
  new Refusal("invalid", "invalid", why, { [field]: why });

export const notFound = (thing: string): Refusal =>
  new Refusal("unknown", "not_found", `That ${thing} was not found.`);

export const forbidden = (message: string, code = "forbidden"): Refusal =>
  new Refusal("forbidden", code, message);

export const STATUS_OF: Record<RefusalKind, number> = {
  signed_out: 401,
  forbidden: 403,
  unknown: 404,
  clash: 409,
  invalid: 422,
  too_many: 429,
};

const KINDS = Object.keys(STATUS_OF) as RefusalKind[];

/** The refusal that the server sent as this status and body. */
export const refusalFrom = (status: number, { code, message, fields }: Problem): Refusal =>
  new Refusal(KINDS.find((kind) => STATUS_OF[kind] === status) ?? "invalid", code, message, fields);
