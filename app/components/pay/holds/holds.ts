import type { Bill, CardHold } from "@tillhouse/core/bills/types";

export const activeHolds = (bill: Bill): CardHold[] =>
  bill.holds.filter(({ status }) => status === "held");
