import { figuresOf } from "@tillhouse/core/bills/totals";
import { invalid } from "@tillhouse/core/refusal";
import { drawerOfDevice, MAIN_DRAWER } from "@tillhouse/core/reports/cashUp";
import { CASH_UP_STEPS, type CashUpEntry } from "@tillhouse/core/reports/ledger";
import type { OpenDay } from "@tillhouse/core/reports/zReport";
import { businessDate } from "@tillhouse/core/time/venueTime";
import * as z from "zod";
import { billTitle } from "@tillhouse/core/bills/titles";
import { isListedOpen } from "@tillhouse/core/tabs/standing";
import { DAY_MS, MINUTE_MS } from "@tillhouse/core/time/durations";
import { LIVE } from "../../infrastructure/store/kind";
import type { VenueTx } from "../../infrastructure/store/VenueTx";
import { listDevices } from "../access/devices";
import type { Context } from "../context";
import * as field from "../fields";
import { BILLS, venueOf } from "../kinds";
import { checkReferences, defineResource } from "../resources";
import { appendToLedger } from "../sales/ledger";
import { DRAWERS, emptyBook } from "./books";
import { closeDueDays } from "./closeDays";
import { type Draft, readDay } from "./readDay";

/** A visit is noted only every five minutes, so a shorter silence proves nothing. */
const SILENT_AFTER_MS = 6 * MINUTE_MS;
/** A device that has been away longer is out of use, not behind. */
const FORGOTTEN_AFTER_MS = 7 * DAY_MS;

export const drawers = defineResource({
  kind: DRAWERS,
  schema: z.object({
    name: field.name,
    deviceIds: z.array(field.id).max(200).optional(),
    active: z.boolean().optional(),
  }),
  defaults: () => ({ deviceIds: [], active: true }),
  async check(tx, drawer) {
    const rival = (await tx.all(DRAWERS)).find(
      ({ id, active, deviceIds }) =>
        active && id !== drawer.id && deviceIds.some((each) => drawer.deviceIds.includes(each)),
    );
    if (drawer.active && rival) {
      throw invalid("deviceIds", `One of these devices already belongs to ${rival.name}.`);
    }
  },
  titleOf: ({ name }) => name,
});

export const cashUpSchema = z.object({
  id: field.ownId.optional(),
  step: z.enum(CASH_UP_STEPS),
  drawerId: field.id.optional().describe("Left out, it is the main drawer."),
  amount: field.pence,
  reason: field.note.optional().describe("Needed for money paid in or out."),
});

type Step = Pick<CashUpEntry, "step" | "drawerId" | "amount" | "reason">;

async function addStep(tx: VenueTx, step: Step): Promise<CashUpEntry> {
  const { trial } = await venueOf(tx);
  const entry = { kind: "cashUp", at: tx.now, trial, staffId: tx.actor.staffId, ...step } as const;
  await appendToLedger(tx, [entry]);
  return entry;
}

export async function recordNoSale(tx: VenueTx, reason: string): Promise<void> {
  const drawerId = drawerOfDevice(await tx.all(DRAWERS), tx.actor.deviceId);
  await addStep(tx, { step: "noSale", drawerId, amount: 0, reason });
}

export async function recordCashUp(
  tx: VenueTx,
  { step, drawerId = MAIN_DRAWER.id, amount, reason = "" }: z.output<typeof cashUpSchema>,
): Promise<CashUpEntry> {
  if (drawerId !== MAIN_DRAWER.id) await checkReferences(tx, DRAWERS, "drawerId", [drawerId]);
  if (step === "paidIn" || step === "paidOut") {
    if (amount === 0) throw invalid("amount", "Give an amount.");
    if (!reason) throw invalid("reason", "Give a reason.");
  }
  const { name } = (await tx.get(DRAWERS, drawerId)) ?? MAIN_DRAWER;
  const summary = {
    float: `Set the float of ${name}`,
    paidIn: `Paid in to ${name}`,
    paidOut: `Paid out of ${name}`,
    count: `Counted ${name}`,
    cardTotal: "Entered the card machine's total",
  }[step];
  await tx.audit({ action: `cashUp.${step}`, subjectId: drawerId, summary, amount, reason });
  return addStep(tx, { step, drawerId, amount, reason });
}

/** Today's Z-report as it stands, once any earlier day that is due has been closed. */
export async function draftOfToday(context: Context, venueId: string): Promise<Draft> {
  const records = context.readVenue(venueId);
  const venue = await venueOf(records);
  const book =
    (await closeDueDays(context, venueId, venue.trial)) ??
    emptyBook(venueId, venue.trial, businessDate(context.clock(), venue), Number.MAX_SAFE_INTEGER);
  return readDay(records, book, book.openDay);
}

export async function viewOpenDay(context: Context, venueId: string): Promise<OpenDay> {
  const records = context.readVenue(venueId);
  const now = context.clock();
  const { figures } = await draftOfToday(context, venueId);
  const { items: open } = await records.list(BILLS, { shelf: LIVE, limit: Infinity });
  return {
    ...figures,
    openTabs: open
      .filter((bill) => isListedOpen(bill) && bill.trial === figures.trial)
      .map((bill) => ({ id: bill.id, name: billTitle(bill), balance: figuresOf(bill).balance })),
    silentDevices: (await listDevices(records, now)).flatMap(({ id, name, lastSeenAt }) => {
      const silence = now - Date.parse(lastSeenAt);
      return silence > SILENT_AFTER_MS && silence < FORGOTTEN_AFTER_MS
        ? { id, name, lastSeenAt }
        : [];
    }),
  };
}
