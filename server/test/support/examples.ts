import { randomUUID } from "node:crypto";

/** Gives the id to use for a field such as `productId`, or `productIds`. */
export type IdSource = (field: string) => string;

const STRINGS: [RegExp, (() => string) | string][] = [
  [/^uuid$/, randomUUID],
  [/^date-time$/, "2026-07-06T12:00:00Z"],
  [/^date$/, "2026-07-06"],
  [/^email$/, () => `${randomUUID()}@example.com`],
  [/^uri$/, "https://example.invalid"],
];
const PATTERNED = ["5678", "12:00", "example", "2026-07-06"];

/** A value that fits a JSON schema, with every optional field given if `full`. */
export function exampleOf(schema, ids: IdSource, full: boolean, name = ""): unknown {
  const option = (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.[0];
  if (option) return exampleOf(option, ids, full, name);
  if ("const" in schema || schema.enum) return schema.const ?? schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([field]) => full || schema.required?.includes(field))
          .map(([field, each]) => [field, exampleOf(each, ids, full, field)]),
      );
    case "array":
      return Array.from({ length: schema.minItems ?? 1 }, () =>
        exampleOf(schema.items ?? {}, ids, full, name),
      );
    case "integer":
    case "number":
      return Math.min(schema.maximum ?? 2, Math.max(2, schema.minimum ?? 0));
    case "boolean":
      return false;
    case "string": {
      const [, known] = STRINGS.find(([format]) => format.test(schema.format ?? "")) ?? [];
      if (known) return typeof known === "string" ? known : known();
      if (/Ids?$|^ids?$/.test(name)) return ids(name);
      return schema.pattern
        ? PATTERNED.find((text) => new RegExp(schema.pattern).test(text))
        : "example text";
    }
    default:
      return {};
  }
}

export const BAD_VALUES = [
  null,
  "",
  "a\0b",
  "\ud800",
  "'\";--%_\\",
  "x".repeat(6000),
  "0000-00-00",
  "9999-12-31T23:59:59-23:59",
  "__proto__",
  -1,
  0.5,
  2 ** 53,
  1e308,
  true,
  [],
  [[null]],
  {},
];

/** The value with each of its parts in turn, at any depth, replaced by each bad value. */
export function* spoiled(value: unknown): Generator<unknown> {
  yield* BAD_VALUES;
  if (typeof value !== "object" || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    for (const bad of spoiled(part)) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: bad });
    }
  }
}
