import { changeFor } from "@tillhouse/core/bills/payments";
import { figuresOf } from "@tillhouse/core/bills/totals";
import type { Bill, Payment } from "@tillhouse/core/bills/types";
import { saleFinished } from "@/components/access/autoLock";
import { usePreference, writePreference } from "@/sync/preferences";
import { sayMoney } from "./paymentWords";
import { readBill, useBill } from "./useBill";

const KEY = "lastPayment";
const NONE = { billId: "", paymentId: "" };

/** Money has been taken here: it becomes the last sale, and a bill paid in full frees the till. */
export function notePayment(billId: string, paymentId: string): void {
  writePreference(KEY, { billId, paymentId });
  const bill = readBill(billId);
  const payment = standing(bill, paymentId);
  const change = payment ? changeFor(payment) : 0;
  if (figuresOf(bill).balance <= 0)
    saleFinished(change > 0 ? `${sayMoney(change)} change` : undefined);
}

/** Keeping the change or correcting the method puts a new payment in the old one's place. */
function standing(bill: Bill, paymentId: string | null): Payment | undefined {
  const reversal = bill.reversals.find((each) => each.paymentId === paymentId);
  if (reversal) return standing(bill, reversal.replacedBy);
  return bill.payments.find(({ id, status }) => id === paymentId && status === "succeeded");
}

export function useLastPayment(): { bill: Bill; payment: Payment } | null {
  const [{ billId, paymentId }] = usePreference(KEY, NONE);
  const bill = useBill(billId);
  const payment = bill && standing(bill, paymentId);
  return bill && payment ? { bill, payment } : null;
}
