import { byStart, nextAt } from "@tillhouse/core/bookings/diary";
import { type TimeOfDay, wallClock } from "@tillhouse/core/time/venueTime";
import { useCopy, useVenue } from "@/sync/copy";
import { useNow } from "@/sync/time";

/** When the next party is due at a table, if that is soon. */
export function useBookedAt(tableId: string): TimeOfDay | null {
  const { timezone } = useVenue();
  const now = useNow(60_000);
  const start = useCopy((copy) => nextAt(byStart(copy.booking), tableId, now)?.start);
  return start ? wallClock(start, timezone).time : null;
}
