import { businessDate, type CalendarDate } from "@tillhouse/core/time/venueTime";
import { useVenue } from "@/sync/copy";
import { useNow } from "@/sync/time";

export const useToday = (): CalendarDate => businessDate(useNow(60_000), useVenue());
