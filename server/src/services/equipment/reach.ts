import type { Reach } from "../../infrastructure/outbound/guard";
import type { Context } from "../context";

/**
 * The first venue on a server is taken to be its operator's own, with its equipment on the same
 * network. Later ones must not be able to aim the server at that network.
 */
export async function reachOf({ config, db }: Context, venueId: string): Promise<Reach> {
  if (config.localDevices !== "first-venue") {
    return config.localDevices === "all" ? "local" : "internet";
  }
  const first = await db
    .selectFrom("venues")
    .select("id")
    .orderBy("createdAt")
    .orderBy("id")
    .limit(1)
    .executeTakeFirst();
  return first?.id === venueId ? "local" : "internet";
}
