import type { Bill } from "../bills/types";
import type { Action } from "./types";

export interface Needs {
  /** Each with the bills that it was merged into. */
  billIds: string[];
  ticketIds: string[];
  productIds: string[];
  /** The table whose open tab must be known. */
  tableId: string | null;
}

/** What must be in the books before an action is applied. */
export function needsOf(action: Action): Needs {
  const needs: Needs = { billIds: [], ticketIds: [], productIds: [], tableId: null };
  if (action.type === "setKitchenStatus") return { ...needs, ticketIds: [action.ticketId] };
  if (action.type === "setRemaining") return { ...needs, productIds: [action.productId] };

  needs.billIds.push(action.billId);
  if (action.type === "moveLines") needs.billIds.push(action.toBillId);
  if (action.type === "mergeBill") needs.billIds.push(action.intoBillId);
  if (action.type === "editBill") needs.tableId = action.details.tableId ?? null;
  if ("opening" in action) needs.tableId = action.opening?.tableId ?? null;
  if (action.type === "addOrder") {
    needs.productIds = action.order.lines.flatMap((line) => line.productId ?? []);
  }
  return needs;
}

const EDITS_TICKETS = new Set<Action["type"]>([
  "editBill",
  "moveLines",
  "mergeBill",
  "voidLine",
  "fireCourse",
  "markToldKitchen",
]);

/** The tickets to load once the bills are known. */
export const ticketIdsNeeded = (action: Action, bills: readonly Bill[]): string[] =>
  EDITS_TICKETS.has(action.type) ? bills.flatMap((bill) => bill.orders.map(({ id }) => id)) : [];

/** The products to load once the bills are known. */
export const productIdsNeeded = (action: Action, bills: readonly Bill[]): string[] =>
  action.type === "withdrawOrder"
    ? bills.flatMap((bill) => bill.lines.flatMap((line) => line.productId ?? []))
    : [];
