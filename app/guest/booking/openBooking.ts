import { guestPath } from "@tillhouse/core/guest/addresses";
import type { PlacedOrder } from "@tillhouse/core/guest/types";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { goTo, leaveFor, VENUE_ID } from "../browser";

/** Guests have no account, so this browser remembers the way back to their latest booking. */
export const useLastBooking = create<{ code: string }>()(
  persist(() => ({ code: "" }), { name: `lastBooking:${VENUE_ID}` }),
);

/** By way of the booking's own page, so that going back from the gateway's leads there. */
export function openBooking({ code, payUrl }: PlacedOrder): void {
  useLastBooking.setState({ code });
  goTo(guestPath(VENUE_ID, "booking", code));
  if (payUrl) leaveFor(payUrl);
}
