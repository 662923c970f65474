import { markPaidUnits } from "../bills/paidUnits";
import { settleParts } from "../bills/settleParts";
import { figuresOf } from "../bills/totals";
import type { Bill } from "../bills/types";
import { ticketFor } from "../kitchen/tickets";
import { awaitsCard, closed } from "./handlers/tabs";
import type { Workbench } from "./workbench";

/** Makes tickets for new orders, and for those that were waiting to be paid. */
function sendOrders(bill: Bill, bench: Workbench): Bill {
  const { action, at } = bench.command;
  const newOrderId = action.type === "addOrder" ? action.order.id : null;
  // A booking's pre-order waits for the party, however much of it the deposit covers.
  const isDue = bill.kind === "tab" || (bill.kind !== "booking" && figuresOf(bill).balance <= 0);
  const orders = bill.orders.map((order) => {
    const goesNow = order.sentAt === null ? isDue : order.id === newOrderId;
    if (!goesNow) return order;
    const ticket = ticketFor(bill, order, at);
    if (ticket) bench.putTicket(ticket);
    return { ...order, sentAt: at };
  });
  return { ...bill, orders };
}

function closesItself(bill: Bill, bench: Workbench): boolean {
  const isSale = bill.kind === "counter" || bill.kind === "web";
  const isUsed =
    bill.orders.length > 0 || ["withdrawOrder", "moveLines"].includes(bench.command.action.type);
  return (
    isSale && isUsed && bill.status === "open" && figuresOf(bill).balance <= 0 && !awaitsCard(bill)
  );
}

/** All that follows by itself from any change to a bill. */
export function settle(before: Bill | undefined, after: Bill, bench: Workbench): Bill {
  if (after.status === "merged") return after;
  const staysClosed = before?.status === "closed" && after.status === "closed";
  let bill = staysClosed ? after : settleParts(before ?? after, after);
  if (closesItself(bill, bench)) bill = closed(bill, bench.command);
  if (bill.kind !== "booking" || bill.status === "closed") bill = markPaidUnits(bill);
  const isOutdated = before?.printedAt && figuresOf(before).total !== figuresOf(bill).total;
  return {
    ...sendOrders(bill, bench),
    printedAt: isOutdated ? null : bill.printedAt,
    commandIds: [...bill.commandIds, bench.command.id],
  };
}
