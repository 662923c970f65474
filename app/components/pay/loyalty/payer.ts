import { figuresOfPart } from "@tillhouse/core/bills/totals";
import type { Bill } from "@tillhouse/core/bills/types";
import { create } from "zustand";
import { editDraft } from "@/components/till/pad/sending";
import { dispatch } from "@/sync/commands";
import { readCopy } from "@/sync/copy";

type Chosen = Record<string, string | null>;

/** Customers named for a guest's part, until a payment carries them to the bill. */
const useChosen = create<Chosen>(() => ({}));

const keyOf = (bill: Bill, part: number): string => `${bill.id} ${part}`;

function payerOf(chosen: Chosen, bill: Bill, part: number | undefined): string | null {
  if (part === undefined) return bill.customerId;
  const named = chosen[keyOf(bill, part)];
  if (named !== undefined) return named;
  const payments = figuresOfPart(bill, part)?.payments ?? [];
  return payments.find(({ customerId }) => customerId)?.customerId ?? null;
}

export const usePayerId = (bill: Bill, part?: number): string | null =>
  useChosen((chosen) => payerOf(chosen, bill, part));

/** A guest's own account. The bill's customer is on the bill, where it can still be changed. */
export const readGuestAccount = (bill: Bill, part?: number): string | undefined =>
  (part !== undefined && payerOf(useChosen.getState(), bill, part)) || undefined;

export async function setPayer(
  bill: Bill,
  part: number | undefined,
  customerId: string | null,
): Promise<void> {
  if (part !== undefined) useChosen.setState({ [keyOf(bill, part)]: customerId });
  else if (readCopy().bill[bill.id])
    await dispatch({ type: "editBill", billId: bill.id, details: { customerId } });
  else editDraft(bill.id, ({ opening }) => ({ opening: { ...opening, customerId } }));
}
