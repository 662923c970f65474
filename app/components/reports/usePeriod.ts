import type { Period } from "@tillhouse/core/reports/salesReport";
import { addDays, type CalendarDate } from "@tillhouse/core/time/venueTime";
import { useState } from "react";
import { useToday } from "@/hooks/useToday";
import { useVenue } from "@/sync/copy";

/** How often figures on show are read again. */
export const LIVE_MS = 3000;

type Days = Pick<Period, "from" | "to">;

export const PRESETS = {
  Today: (today: CalendarDate): Days => ({ from: today, to: today }),
  Yesterday: (today: CalendarDate): Days => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  "7 days": (today: CalendarDate): Days => ({ from: addDays(today, -6), to: today }),
  "30 days": (today: CalendarDate): Days => ({ from: addDays(today, -29), to: today }),
  "This year": (today: CalendarDate): Days => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
};
export type Preset = keyof typeof PRESETS;

export interface PeriodChoice {
  period: Period;
  today: CalendarDate;
  preset: Preset | null;
  /** What is wrong with each typed date. Nothing is read while anything is. */
  errors: Partial<Days> | null;
  choose: (days: Preset | Days) => void;
  /** Present once a venue has both trial and live books. */
  showTrial?: (trial: boolean) => void;
}

function errorsIn({ from, to }: Days): Partial<Days> | null {
  // A browser's date input reports a year that is still being typed, such as 0020.
  if (from < "1970") return { from: "Choose a date." };
  return to < from ? { to: "This cannot be before the first day." } : null;
}

/** A preset moves on with the business day. */
export function usePeriod(initial: Preset): PeriodChoice {
  const venue = useVenue();
  const today = useToday();
  const [chosen, choose] = useState<Preset | Days>(initial);
  const [trial, showTrial] = useState(false);
  const days = typeof chosen === "string" ? PRESETS[chosen](today) : chosen;
  return {
    period: { ...days, trial: trial || venue.trial },
    today,
    preset: typeof chosen === "string" ? chosen : null,
    errors: errorsIn(days),
    choose,
    showTrial: "liveAt" in venue ? showTrial : undefined,
  };
}
