import type { LedgerEntry } from "@tillhouse/core/reports/ledger";
import { addToTotals, noSales, type SalesTotals } from "@tillhouse/core/reports/salesTotals";
import type { CalendarDate } from "@tillhouse/core/time/venueTime";
import type { VenueReader } from "../../infrastructure/store/VenueReader";

export interface Period {
  from: CalendarDate;
  to: CalendarDate;
  trial: boolean;
}

export async function salesReport(
  { db, venueId }: VenueReader,
  period: Period,
): Promise<Period & SalesTotals> {
  const rows = await db
    .selectFrom("ledger")
    .select("data")
    .where("venueId", "=", venueId)
    .where("businessDate", ">=", period.from)
    .where("businessDate", "<=", period.to)
    .where("trial", "=", period.trial ? 1 : 0)
    .execute();
  const totals = noSales();
  for (const { data } of rows) addToTotals(totals, JSON.parse(data) as LedgerEntry);
  return { ...period, ...totals };
}
