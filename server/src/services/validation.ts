import { Refusal } from "@tillhouse/core/refusal";
import type { z } from "zod";

const MOST_FIELDS = 20;

const EXPECTED: Record<string, string> = {
  string: "text",
  int: "a whole number",
  number: "a number",
  boolean: "true or false",
  array: "a list",
  object: "an object",
};

/** zod's own wording is for programmers. A schema's message still comes first. */
function inPlainWords(issue: z.core.$ZodRawIssue): string | undefined {
  const count = (bound: number | bigint): string => bound.toLocaleString("en-GB");
  switch (issue.code) {
    case "invalid_type":
      return issue.input === undefined
        ? "This is needed."
        : `Give ${EXPECTED[issue.expected] ?? issue.expected}.`;
    case "too_small":
      if (issue.origin === "string")
        return issue.minimum === 1
          ? "This is needed."
          : `Use at least ${count(issue.minimum)} characters.`;
      return `Give ${issue.inclusive ? "at least" : "more than"} ${count(issue.minimum)}.`;
    case "too_big":
      return issue.origin === "string"
        ? `Use ${count(issue.maximum)} characters at most.`
        : `Give ${count(issue.maximum)} at most.`;
    case "invalid_value":
      return `Choose one of: ${issue.values.join(", ")}.`;
    default:
      return undefined;
  }
}

/** The input as the schema reads it, or a 422 that says what is wrong with each field. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input, { error: inPlainWords });
  if (result.success) return result.data;
  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues.slice(0, MOST_FIELDS)) {
    const name = path.join(".") || "body";
    if (!fields.has(name)) fields.set(name, message);
  }
  const [name, why] = [...fields][0] ?? [];
  throw new Refusal("invalid", "invalid", `Check “${name}”. ${why}`, Object.fromEntries(fields));
}
