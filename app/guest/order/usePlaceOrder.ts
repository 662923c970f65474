import { guestPath } from "@tillhouse/core/guest/addresses";
import type { GuestOrder, PlacedOrder } from "@tillhouse/core/guest/types";
import { useRef, useState } from "react";
import { ApiError, isOutage } from "@/api/http";
import { useAttempt, type Attempt } from "@/hooks/useAttempt";
import { randomBytes } from "@/platform/ids";
import { guestApi, reloadEverything } from "../api";
import { goTo, leaveFor, VENUE_ID } from "../browser";
import { isPaid, useLastOrder } from "./lastOrder";

/** Gives up the basket's earlier order, or names it if it turns out to have been paid for. */
async function paidAlready(): Promise<PlacedOrder | null> {
  const { code, holdsBasket } = useLastOrder.getState();
  if (!holdsBasket) return null;
  try {
    const { stage } = await guestApi.post<GuestOrder>(`/orders/${code}/cancel`);
    return isPaid(stage) ? { code, payUrl: null } : null;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

interface Placing extends Omit<Attempt, "run"> {
  errors: Record<string, string>;
  place: (order: object) => void;
}

export function usePlaceOrder(): Placing {
  const { run, ...attempt } = useAttempt();
  const [errors, setErrors] = useState<Record<string, string>>({});
  // A try that got no answer is sent again under the same id, so it cannot make two orders.
  const unanswered = useRef<{ id: string; order: string }>(null);

  const send = async (order: object): Promise<PlacedOrder> => {
    const earlier = unanswered.current;
    const id = earlier?.order === JSON.stringify(order) ? earlier.id : randomBytes(16).join("-");
    unanswered.current = { id, order: JSON.stringify(order) };
    return (await paidAlready()) ?? guestApi.post("/orders", { ...order, id });
  };
  const refused = (error: unknown): never => {
    if (error instanceof ApiError && !isOutage(error)) {
      unanswered.current = null;
      setErrors(error.fields ?? {});
      void reloadEverything();
    }
    throw error;
  };

  const place = (order: object): void =>
    run(async () => {
      setErrors({});
      const { code, payUrl } = await send(order).catch(refused);
      useLastOrder.setState({ code, placedAt: Date.now(), holdsBasket: true });
      // Going back from the gateway's page then leads to the order, where it can be cancelled.
      goTo(guestPath(VENUE_ID, "order", code));
      if (payUrl) leaveFor(payUrl);
    });
  return { ...attempt, errors, place };
}
