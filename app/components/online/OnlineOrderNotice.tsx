import type { Bill } from "@tillhouse/core/bills/types";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";

/** Who a collection or delivery is for, and where it goes. */
export function OnlineOrderNotice({ bill }: { bill: Bill }): ReactElement | null {
  const order = bill.orders.find(({ channel }) => channel === "collect" || channel === "delivery");
  if (!order || bill.name === "") return null;
  const heading = `${order.channel === "delivery" ? "Delivery" : "Collection"} for ${bill.name}`;
  const lines = [heading, order.contact?.address, order.contact?.phone];
  return <Notice tone="accent" message={lines.filter(Boolean).join("\n")} />;
}
