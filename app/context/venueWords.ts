import { formatMoney } from "@tillhouse/core/money/format";
import type { Pence } from "@tillhouse/core/money/rounding";
import { formatInstant, type Instant, wallClock } from "@tillhouse/core/time/venueTime";
import { readVenue } from "@/sync/copy";
import { serverNow } from "@/sync/time";

/** For words made outside a component. */
export const sayMoney = (amount: Pence): string => formatMoney(amount, readVenue().currency);

/** "18:42" today, and with its date on any other day. */
export function sayWhen(at: Instant): string {
  const { timezone } = readVenue();
  const { date, time } = wallClock(at, timezone);
  return date === wallClock(serverNow(), timezone).date ? time : formatInstant(at, timezone);
}
