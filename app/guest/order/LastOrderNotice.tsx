import { guestPath } from "@tillhouse/core/guest/addresses";
import { useState, type ReactElement } from "react";
import { HOUR_MS } from "@tillhouse/core/time/durations";
import { ActionButton } from "@/components/common/ActionButton";
import { Notice } from "@/components/common/Notice";
import { goTo, VENUE_ID } from "../browser";
import { useLastOrder, useOrder } from "./lastOrder";
import { STAGES } from "./stageWords";

const SHOWN_FOR_MS = 3 * HOUR_MS;

/** The way back to an order's status, which has no other. */
export function LastOrderNotice(): ReactElement | null {
  const { code, placedAt, holdsBasket } = useLastOrder();
  const [openedAt] = useState(Date.now);
  const isRecent = openedAt - placedAt < SHOWN_FOR_MS;
  const order = useOrder(isRecent || holdsBasket ? code : null).data;
  if (!isRecent || !order || order.stage === "unpaid" || order.stage === "served") return null;
  return (
    <Notice
      tone={order.stage === "ready" ? "good" : "accent"}
      message={`Order ${order.number}: ${STAGES[order.stage].title.toLowerCase()}`}
    >
      <ActionButton label="View" onPress={() => goTo(guestPath(VENUE_ID, "order", code))} />
    </Notice>
  );
}
