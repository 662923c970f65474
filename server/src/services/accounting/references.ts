import { createHash } from "node:crypto";
import { journalOf } from "@tillhouse/core/accounting/journal";
import type { DayFigures } from "@tillhouse/core/reports/zReport";

const prefixOf = (venueId: string): string => `TH${venueId.slice(0, 6).toUpperCase()}`;

/**
 * Names a journal by its venue, day and amounts, never by a Z-report's id or number. A day that is
 * closed again after a restore thus gets the same name, unless its figures have changed.
 */
export function referenceFor(venueId: string, day: DayFigures, earlierThatDay: number): string {
  const amounts = journalOf(day).map(({ role, amount, vat }) => [role, amount, vat?.rate]);
  const mark = createHash("sha256")
    .update(JSON.stringify([earlierThatDay, amounts]))
    .digest("hex");
  const date = day.businessDate.slice(2).replaceAll("-", "");
  return `${prefixOf(venueId)}-${date}-${mark.slice(0, 5).toUpperCase()}`;
}

/** The reference in a journal's label, if this venue posted it. */
export const referenceIn = (label: string, venueId: string): string | undefined =>
  new RegExp(`${prefixOf(venueId)}-\\d{6}-[0-9A-F]{5}`).exec(label)?.[0];
