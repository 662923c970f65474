import type { Booking } from "@tillhouse/core/bookings/types";
import type { CalendarDate } from "@tillhouse/core/time/venueTime";

/** Where a new booking starts out. */
export type BookingSlot = Pick<Booking, "start" | "tableIds">;

/** What the timeline and the table map both take. */
export interface DayViewProps {
  date: CalendarDate;
  bookings: readonly Booking[];
  onOpen: (booking: Booking) => void;
  onNew: (slot: BookingSlot) => void;
}
