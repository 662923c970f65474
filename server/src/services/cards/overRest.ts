import type { Payment } from "@tillhouse/core/bills/types";
import type { Tender } from "@tillhouse/core/commands/types";
import { MINUTE_MS } from "@tillhouse/core/time/durations";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import type { Context } from "../context";
import { terminalOfDevice } from "../equipment/terminals";
import { CARD_REQUESTS } from "./requests";

/** A card goes to the device's linked terminal, unless it has already been through a machine. */
export async function routeCard(tx: VenueTx, tender: Tender, offline = false): Promise<Tender> {
  const isAsking = tender.method === "card" && !offline && !tender.providerRef;
  const linked = isAsking && (await terminalOfDevice(tx, tx.actor.deviceId));
  return linked ? { ...tender, route: "terminal", pending: true } : tender;
}

/** Resolves once a request has been answered or put to a manager, or after `mostMs`. */
export function awaitAnswer(
  context: Context,
  venueId: string,
  id: string,
  mostMs = 3 * MINUTE_MS,
): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      stopListening();
      resolve();
    };
    const look = (): void =>
      void context
        .readVenue(venueId)
        .get(CARD_REQUESTS, id)
        .then(
          (request) => request?.state === "new" || request?.state === "sent" || finish(),
          finish,
        );
    const timer = setTimeout(finish, mostMs).unref();
    const stopListening = context.events.listen(venueId, look);
    look();
  });
}

/** A payment or refund as the API shows it: read again, if it was waiting for a terminal. */
export async function onceAnswered(
  context: Context,
  records: VenueReader,
  shown: object,
  read: (records: VenueReader, id: string) => Promise<object>,
): Promise<object> {
  const { id, status } = shown as Pick<Payment, "id" | "status">;
  if (status !== "pending") return shown;
  await awaitAnswer(context, records.venueId, id);
  return read(records, id);
}
