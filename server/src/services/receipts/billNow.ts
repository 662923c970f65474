import type { Bill } from "@tillhouse/core/bills/types";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import { BILLS } from "../kinds";

/** The bill, or the one that it has been merged into. */
export async function billNow(records: VenueReader, id: string): Promise<Bill> {
  const bill = await records.need(BILLS, id);
  return bill.mergedInto ? billNow(records, bill.mergedInto) : bill;
}
