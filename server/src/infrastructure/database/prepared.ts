import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";

type Value = string | number | null;

/**
 * A query that is built and compiled once, for the path of every sale, where building it would
 * take longer than running it. `build` must only pass its arguments on as values.
 */
export function prepared<Args extends { [K in keyof Args]: Value }, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const SLOT = "\0";
  const slots = new Proxy({}, { get: (_, name) => SLOT + String(name) }) as Args;
  const byDialect = new Map<unknown, CompiledQuery<Row>>();
  return async (db, args) => {
    const dialect = db.getExecutor().adapter.constructor;
    let query = byDialect.get(dialect);
    if (!query) byDialect.set(dialect, (query = build(db, slots).compile()));
    const parameters = query.parameters.map((value) =>
      typeof value === "string" && value[0] === SLOT ? args[value.slice(1) as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
