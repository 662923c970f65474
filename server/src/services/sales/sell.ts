import { randomUUID } from "node:crypto";
import { may } from "@tillhouse/core/access/roles";
import { type Bill, CHANNELS, PAYMENT_METHODS, type RungLine } from "@tillhouse/core/bills/types";
import type { BillAction, BillOpening, Tender } from "@tillhouse/core/commands/types";
import { LIMITS } from "@tillhouse/core/limits";
import { type Menu, ringLine } from "@tillhouse/core/menu/ringLine";
import { forbidden, invalid, Refusal } from "@tillhouse/core/refusal";
import type { Instant } from "@tillhouse/core/time/venueTime";
import { z } from "zod";
import { randomToken } from "../../infrastructure/secrets";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import type { Session } from "../access/sessions";
import { routeCard } from "../cards/overRest";
import { loadMenu, withRetired } from "../catalogue/loadMenu";
import * as field from "../fields";
import { BILLS, venueOf } from "../kinds";
import { idTaken } from "../resources";
import { checkAndRun } from "./checkSale";
import { guests, part } from "./commandSchema";
import { needBill, needPart, openTabsAt } from "./findBills";
import { commandFor } from "./runCommand";

/* Selling by REST. Each call builds the command that a till would have sent. */

export const replayed = z.object({
  offline: z.boolean().optional().describe("It has already happened, at `createdAt`."),
  createdAt: field.instant.optional(),
});

export interface Seller<Body = unknown> {
  session: Session;
  approvedBy: string | null;
  body: Body & z.output<typeof replayed>;
}

async function dateOf(
  tx: VenueTx,
  { session, body: { offline, createdAt } }: Seller,
): Promise<Instant> {
  if (!offline || !createdAt || createdAt > tx.now) return tx.now;
  if (createdAt < (await venueOf(tx)).createdAt && !may(session.access, "ownerSettings")) {
    throw forbidden("Only an owner may date a sale before the venue was created.", "needs_owner");
  }
  return createdAt;
}

export async function sell(tx: VenueTx, seller: Seller, action: BillAction): Promise<Bill> {
  const offline = seller.body.offline ?? false;
  const envelope = {
    at: await dateOf(tx, seller),
    approvedBy: seller.approvedBy,
    offline,
    committed: offline,
  };
  await checkAndRun(tx, seller.session, await commandFor(tx, action, envelope));
  return needBill(tx, action.billId);
}

/** For a bill that the server opens. Its receipt numbers have no prefix, so no device's can match. */
export const serverOpening = async (
  tx: VenueTx,
  details: Omit<BillOpening, "number" | "receiptCode">,
): Promise<BillOpening> => ({
  ...details,
  number: String(await tx.nextNumber("receipt")),
  receiptCode: randomToken(18),
});

async function unusedBillId(tx: VenueTx, id: string): Promise<string> {
  if (await tx.get(BILLS, id)) throw idTaken();
  return id;
}

export const tabSchema = replayed.extend({
  id: field.ownId.optional(),
  name: field.name,
  tableId: field.id.nullish(),
  guests,
  customerId: field.id.nullish(),
  servicePercent: field.percent.optional(),
});

export async function openTab(
  tx: VenueTx,
  seller: Seller<z.output<typeof tabSchema>>,
): Promise<Bill> {
  const { id = randomUUID(), name, tableId, guests, customerId, servicePercent } = seller.body;
  const opening = await serverOpening(tx, {
    kind: "tab",
    name,
    tableId,
    guests,
    customerId,
    servicePercent,
  });
  return sell(tx, seller, { type: "openBill", billId: await unusedBillId(tx, id), opening });
}

const tenderSchema = z.object({
  id: field.ownId.optional(),
  method: z.enum(PAYMENT_METHODS),
  amount: field.pence,
  tendered: field.pence.nullish(),
  tip: field.pence.nullish(),
  splitPart: part.nullish(),
  customerId: field.id.nullish(),
  providerRef: field.name.optional().describe("What a standalone card machine printed."),
});

/** A card starts as one put through a standalone machine, until `routeCard` finds a linked terminal. */
function tenderFor({
  id = randomUUID(),
  method,
  amount,
  providerRef,
  ...rest
}: z.output<typeof tenderSchema>): Tender {
  if (method === "online")
    throw invalid("method", "Online payments are taken on the customer's own page.");
  return {
    id,
    method,
    route: method === "cash" ? "drawer" : "standalone",
    amount,
    tendered: rest.tendered ?? undefined,
    tip: rest.tip ?? undefined,
    splitPart: rest.splitPart ?? undefined,
    customerId: rest.customerId ?? undefined,
    providerRef,
  };
}

export const paymentSchema = tenderSchema
  .extend({ ...replayed.shape, tabId: field.id.nullish(), orderId: field.id.nullish() })
  .refine(({ tabId, orderId }) => tabId || orderId, {
    error: "Say which tab or order is being paid.",
    path: ["tabId"],
  });

/** Gives the payment's id. */
export async function takePayment(
  tx: VenueTx,
  seller: Seller<z.output<typeof paymentSchema>>,
): Promise<string> {
  const { tabId, orderId } = seller.body;
  const ofTab = tabId ? await needBill(tx, tabId, "tab") : undefined;
  const ofOrder = orderId ? (await needPart(tx, "orders", orderId))[1] : undefined;
  if (ofTab && ofOrder && ofTab.id !== ofOrder.id)
    throw invalid("orderId", "That order is not on that tab.");
  const tender = await routeCard(tx, tenderFor(seller.body), seller.body.offline);
  await sell(tx, seller, { type: "pay", billId: (ofTab ?? ofOrder)?.id ?? "", tender });
  return tender.id;
}

const lineSchema = z.object({
  id: field.id.optional(),
  productId: field.id,
  qty: field.quantity,
  modifiers: z
    .array(
      z.object({ groupId: field.id, name: field.name, priceDelta: field.signedPence.optional() }),
    )
    .max(LIMITS.lineQty)
    .optional(),
  unitPrice: field.pence
    .optional()
    .describe("For an open-price product, or what an offline sale charged."),
  note: field.note.optional(),
  allergy: z.boolean().optional(),
  guest: part.max(LIMITS.splitParts).nullish(),
  held: z.boolean().optional(),
});

export const orderSchema = replayed.extend({
  id: field.ownId.optional(),
  channel: z.enum(CHANNELS),
  tabId: field.id.nullish(),
  tableId: field.id.nullish(),
  customerId: field.id.nullish(),
  takeaway: z.boolean().optional(),
  lines: z.array(lineSchema).min(1).max(LIMITS.orderLines),
  payments: z.array(tenderSchema).max(LIMITS.splitParts).optional(),
});
type OrderInput = z.output<typeof orderSchema>;

function ringLines(menu: Menu, { lines, offline, takeaway }: OrderInput, at: Instant): RungLine[] {
  return lines.map(({ id = randomUUID(), ...asked }, index) => {
    let line: RungLine;
    try {
      line = ringLine(offline ? withRetired(menu) : menu, { ...asked, id, takeaway }, at);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw invalid(`lines.${index}.${Object.keys(error.fields ?? {})[0]}`, error.message);
    }
    if (!offline) return line;
    const modifiers = line.modifiers.map((listed) => {
      const charged = asked.modifiers?.find(
        ({ groupId, name }) => groupId === listed.groupId && name === listed.name,
      );
      return { ...listed, priceDelta: charged?.priceDelta ?? listed.priceDelta };
    });
    return { ...line, unitPrice: asked.unitPrice ?? line.unitPrice, modifiers };
  });
}

/** An unpaid round for a table joins its open tab, so that the table has no second bill. */
async function tabFor(
  tx: VenueTx,
  { tabId, tableId, payments }: OrderInput,
): Promise<Bill | undefined> {
  if (tabId) return needBill(tx, tabId, "tab");
  return tableId && !payments?.length ? (await openTabsAt(tx, tableId))[0] : undefined;
}

/** Gives the order's id. With no tab it is a counter sale, whose bill shares that id. */
export async function placeOrder(tx: VenueTx, seller: Seller<OrderInput>): Promise<string> {
  const { id = randomUUID(), channel, tableId, customerId, payments = [] } = seller.body;
  const { takeaway = channel === "collect" || channel === "delivery" } = seller.body;
  const tab = await tabFor(tx, seller.body);
  const menu = await loadMenu(
    tx,
    seller.body.lines.map(({ productId }) => productId),
  );
  const lines = ringLines(menu, { ...seller.body, takeaway }, await dateOf(tx, seller));
  const tenders: Tender[] = [];
  for (const payment of payments)
    tenders.push(await routeCard(tx, tenderFor(payment), seller.body.offline));
  if (tab && customerId && !tab.customerId) {
    await sell(tx, seller, { type: "editBill", billId: tab.id, details: { customerId } });
  }
  await sell(tx, seller, {
    type: "addOrder",
    billId: tab?.id ?? (await unusedBillId(tx, id)),
    opening: tab
      ? undefined
      : await serverOpening(tx, { kind: "counter", name: "", tableId, customerId }),
    order: { id, channel, takeaway, lines },
    tenders,
  });
  return id;
}
