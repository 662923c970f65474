import { countOf } from "@tillhouse/core/countOf";
import type { Connection } from "@/sync/connection";

function savedHere({ waiting, waitingSales }: Connection): string | null {
  if (waiting === 0) return null;
  const [count, thing] = waitingSales > 0 ? [waitingSales, "sale"] : [waiting, "change"];
  return `${countOf(count, thing)} ${count === 1 ? "is" : "are"} saved here`;
}

/** What the banner says, or `null` while all is well. */
export function outageMessage(connection: Connection, sells: boolean): string | null {
  if (connection.online && connection.fault === null) return null;
  const cause = connection.online ? `Not sending. ${connection.fault}` : "Offline.";
  if (!sells) return `${cause} New orders are not arriving.`;
  const saved = savedHere(connection);
  return `${cause} Cash works${saved ? ` and ${saved}` : ""}. The kitchen is not receiving orders.`;
}

export function queueSummary(connection: Connection): string {
  const saved = savedHere(connection);
  if (saved) return `${saved}, waiting to be sent`;
  return connection.online ? "Everything from this device has been sent" : "Offline";
}
