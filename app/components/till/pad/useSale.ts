import type { Bill } from "@tillhouse/core/bills/types";
import { currentBill } from "@tillhouse/core/commands/apply";
import { activeBillId, draftFor } from "@tillhouse/core/drafts/pad";
import { saleOf, type Sale } from "@tillhouse/core/drafts/sale";
import { useDeferredValue } from "react";
import { readCopy, readVenue, useCopy, useVenue, type Copy } from "@/sync/copy";
import { usePad, type PadState } from "./store";

export type { Sale };

const activeIn = ({ pad, staffId }: PadState): string => activeBillId(pad, staffId) ?? "";

const billIn = (copy: Copy, billId: string): Bill | undefined =>
  currentBill({ bill: (id) => copy.bill[id] }, billId);

/** The sale that the till is on. A counter sale has its id before its bill exists. */
export const useActiveBillId = (): string => usePad(activeIn);

export const readActiveBillId = (): string => activeIn(usePad.getState());

/** Any bill with this device's unsent lines on it, following merges; nothing if it is unknown. */
export function useSale(billId: string): Sale | undefined {
  const venue = useVenue();
  const stored = useCopy((copy) => billIn(copy, billId));
  const draft = usePad(({ pad }) => draftFor(pad, stored?.id ?? billId));
  return saleOf(venue, stored, draft);
}

/** For what can follow a frame behind a tap's line and total. Another sale shows at once. */
export function useTrailing(sale: Sale | undefined): Sale | undefined {
  const trailing = useDeferredValue(sale);
  return trailing?.billId === sale?.billId && trailing?.stored === sale?.stored ? trailing : sale;
}

export function readSale(billId: string = readActiveBillId()): Sale | undefined {
  const stored = billIn(readCopy(), billId);
  return saleOf(readVenue(), stored, draftFor(usePad.getState().pad, stored?.id ?? billId));
}
