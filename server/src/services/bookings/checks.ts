import { randomUUID } from "node:crypto";
import type { RungLine } from "@tillhouse/core/bills/types";
import { takesTables } from "@tillhouse/core/bookings/status";
import {
  bestTable,
  clashOf,
  freeTables,
  hoursOf,
  seatsAt,
  type Span,
} from "@tillhouse/core/bookings/tables";
import type { Booking } from "@tillhouse/core/bookings/types";
import { countOf } from "@tillhouse/core/countOf";
import { ringLine } from "@tillhouse/core/menu/ringLine";
import { offersOn, runningPromotions } from "@tillhouse/core/pricing/schedule";
import { clash, invalid, Refusal } from "@tillhouse/core/refusal";
import type { Instant } from "@tillhouse/core/time/venueTime";
import { tableName } from "@tillhouse/core/venue/tables";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import { loadMenu } from "../catalogue/loadMenu";
import { PROMOTIONS, TABLES, venueOf } from "../kinds";
import { bookingsDuring } from "./kinds";
import type { PreOrderInput } from "./schema";

export async function pickTable(
  records: VenueReader,
  span: Span,
  partySize: number,
): Promise<string> {
  const taken = (await bookingsDuring(records, span)).filter(takesTables);
  const table = bestTable(freeTables(await records.all(TABLES), taken, span), partySize);
  if (!table) throw clash("no_table", `No table for ${partySize} is free then.`);
  return table.id;
}

/** A venue's writes take turns, so of two bookings made at once the second sees the first. */
export async function checkTables(
  records: VenueReader,
  booking: Booking,
  before?: Booking,
): Promise<void> {
  const tables = await records.many(TABLES, booking.tableIds);
  for (const id of booking.tableIds) {
    if (!tables.get(id)?.active && !before?.tableIds.includes(id))
      throw invalid("tableIds", "That table was not found.");
  }
  if (!takesTables(booking)) return;

  const found = clashOf(booking, await bookingsDuring(records, booking));
  if (found) {
    const table = tableName(tables.get(found.tableId)?.label ?? "");
    const hours = hoursOf(found.other, (await venueOf(records)).timezone);
    const message = `That clashes with ${found.other.name}’s booking: ${table} is taken ${hours}.`;
    throw clash("booking_clash", message);
  }
  // Staff may pull up a chair. Nobody is there to decide that for a booking from the web.
  const seats = seatsAt(tables.values());
  if (!before && booking.channel === "web" && seats < booking.partySize) {
    const message = `A party of ${booking.partySize} does not fit ${countOf(seats, "seat")}.`;
    throw invalid("partySize", message);
  }
}

/** At today's prices, under the promotions that will be running when the party comes. */
export async function ringPreOrder(
  records: VenueReader,
  asked: PreOrderInput,
  start: Instant,
): Promise<RungLine[]> {
  const menu = await loadMenu(
    records,
    asked.map(({ productId }) => productId),
  );
  return asked.map((line, index) => {
    try {
      return ringLine(menu, { ...line, id: randomUUID() }, start);
    } catch (error) {
      throw error instanceof Refusal ? invalid(`preOrder.${index}`, error.message) : error;
    }
  });
}

/** A booking that moves keeps its prices, but not a happy hour that it has left. */
export async function retimePreOrder(
  records: VenueReader,
  lines: readonly RungLine[],
  start: Instant,
): Promise<RungLine[]> {
  const { timezone } = await venueOf(records);
  const running = runningPromotions(await records.all(PROMOTIONS), start, timezone);
  return lines.map((line) => ({
    ...line,
    rungAt: start,
    offers: offersOn(line.productId ?? "", running),
  }));
}
