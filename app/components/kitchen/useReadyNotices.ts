import { may } from "@tillhouse/core/access/roles";
import { readyLines } from "@tillhouse/core/kitchen/board";
import type { Ticket } from "@tillhouse/core/kitchen/types";
import { useEffect } from "react";
import { listOf } from "@tillhouse/core/drafts/rounds";
import { tableName } from "@tillhouse/core/venue/tables";
import { showToast } from "@/components/common/toast";
import { feelTap } from "@/platform/haptics";
import { push } from "@/platform/push";
import { readCopy } from "@/sync/copy";
import { device } from "@/sync/device";
import { ignore } from "@/sync/engine/tasks";
import { readSession } from "@/sync/session";

function announce(ticket: Ticket, earlier: Ticket | undefined): void {
  if (!earlier || ticket === earlier) return;
  const known = new Set(readyLines(earlier).map(({ id }) => id));
  const fresh = readyLines(ticket).filter(({ id }) => !known.has(id));
  if (fresh.length === 0) return;
  const { user, signedInAs } = readSession();
  const person = user ?? signedInAs;
  // Nobody took a web order, so everyone on the floor hears of it.
  if (!person || !may(person.role, "sell") || (ticket.staffId ?? person.id) !== person.id) return;
  const table = ticket.channel === "table_qr" ? readCopy().table[ticket.tableId ?? ""] : undefined;
  const title = `Ready for ${table ? tableName(table.label) : ticket.billName || `order ${ticket.billNumber}`}`;
  const body = listOf(fresh);
  // A notice is a courtesy: the tab and its round show "Ready" whatever becomes of it.
  push.send(person.id, { title, body }).catch(ignore);
}

/** Tells whoever took an order that the kitchen has made it. */
export function useReadyNotices(): void {
  useEffect(() => {
    push.register().catch(ignore);
    const stopShowing = push.onMessage((_target, { title, body }) => {
      feelTap();
      showToast(`${title}: ${body}`, { tone: "good" });
    });
    const stopWatching = device.shown.subscribe(({ copy }, { copy: earlier }) => {
      if (copy.ticket === earlier.ticket) return;
      for (const ticket of Object.values(copy.ticket)) announce(ticket, earlier.ticket[ticket.id]);
    });
    return () => {
      stopShowing();
      stopWatching();
    };
  }, []);
}
