import { changeFor, standingPayment } from "@tillhouse/core/bills/payments";
import { figuresOf } from "@tillhouse/core/bills/totals";
import type { Bill, Payment } from "@tillhouse/core/bills/types";
import { saleFinished } from "@/components/access/autoLock";
import { sayMoney } from "@/context/venueWords";
import { readBill, useBill } from "@/hooks/useBill";
import { usePreference, writePreference } from "@/sync/preferences";

const KEY = "lastPayment";
const NONE = { billId: "", paymentId: "" };

/** Money has been taken here: it becomes the last sale, and a bill paid in full frees the till. */
export function notePayment(billId: string, paymentId: string): void {
  writePreference(KEY, { billId, paymentId });
  const bill = readBill(billId);
  const payment = standingPayment(bill, paymentId);
  const change = payment ? changeFor(payment) : 0;
  if (figuresOf(bill).balance <= 0)
    saleFinished(change > 0 ? `${sayMoney(change)} change` : undefined);
}

export function useLastPayment(): { bill: Bill; payment: Payment } | null {
  const [{ billId, paymentId }] = usePreference(KEY, NONE);
  const bill = useBill(billId);
  const payment = bill && standingPayment(bill, paymentId);
  return bill && payment ? { bill, payment } : null;
}
