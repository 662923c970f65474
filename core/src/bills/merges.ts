import type { ById } from "../collections";
import { currentBill } from "../commands/workbench";
import type { Bill } from "./types";

/** `currentBill`, for bills that are kept by id. */
export const billIn = (bills: ById<Bill>, id: string): Bill | undefined =>
  currentBill({ bill: (each) => bills[each] }, id);
