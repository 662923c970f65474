import type { Bill } from "@tillhouse/core/bills/types";
import * as z from "zod";
import { newId } from "../../infrastructure/ids";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import * as field from "../fields";
import { guests } from "./commandSchema";
import { replayed, sell, type Seller, serverOpening, unusedBillId } from "./sell";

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
  const { id = newId(), name, tableId, guests, customerId, servicePercent } = seller.body;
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
