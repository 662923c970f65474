import type { VenueTx } from "../../infrastructure/store/VenueTx";
import { BOOKINGS } from "./kinds";

/** An erased customer's bookings keep their tables and money, but nothing that says whose they are. */
export async function forgetBookingsOf(tx: VenueTx, customerId: string): Promise<void> {
  const nobody = { name: "Erased customer", phone: "", note: "", customerId: null };
  for (const booking of await tx.byKey(BOOKINGS, `customer:${customerId}`)) {
    await tx.put(BOOKINGS, { ...booking, ...nobody });
  }
}
