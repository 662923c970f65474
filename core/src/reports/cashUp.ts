import { sumBy } from "../collections";
import type { Pence } from "../money/rounding";
import type { Instant } from "../time/venueTime";
import type { Stored } from "../venue/types";
import { type CashUpEntry, type LedgerEntry, signOf } from "./ledger";

export interface Drawer extends Stored {
  name: string;
  deviceIds: string[];
  active: boolean;
}

/** Every venue has it, and every device that is given to no other drawer belongs to it. */
export const MAIN_DRAWER = { id: "main", name: "Main drawer" };

export const drawerOfDevice = (drawers: readonly Drawer[], deviceId: string | null): string =>
  drawers.find(({ active, deviceIds }) => active && deviceIds.includes(deviceId ?? ""))?.id ??
  MAIN_DRAWER.id;

/** What the till recorded, beside what someone found. The last two are `null` until then. */
export interface Reconciled {
  expected: Pence;
  counted: Pence | null;
  variance: Pence | null;
  /** Money was taken or refunded after the count, so the variance may be no real difference. */
  movedSinceCount: boolean;
}

export interface DrawerFigures extends Reconciled {
  drawerId: string;
  name: string;
  float: Pence;
  /** Tips in; change and refunds out. */
  cashTaken: Pence;
  paidIn: Pence;
  paidOut: Pence;
  noSales: number;
  paidInAndOut: Pick<CashUpEntry, "step" | "amount" | "reason" | "at" | "staffId">[];
}

export interface CashUp {
  drawers: DrawerFigures[];
  /** Cards taken in the venue, beside the total that its card machines give. */
  cards: Reconciled;
}

interface Takings {
  amount: Pence;
  lastAt: Instant;
}

const NOTHING: Takings = { amount: 0, lastAt: "" };
const CARDS = "cards";

function reconciled(
  expected: Pence,
  { lastAt }: Takings,
  count: CashUpEntry | undefined,
): Reconciled {
  return {
    expected,
    counted: count?.amount ?? null,
    variance: count ? count.amount - expected : null,
    movedSinceCount: !!count && lastAt > count.at,
  };
}

/** Gathers one cash-up from the ledger entries of its Z-report. */
export class CashUpSheet {
  private readonly steps: CashUpEntry[] = [];
  /** By drawer, and for `CARDS`. */
  private readonly takings = new Map<string, Takings>();

  /** Money taken before `since` was there for the last count, however late its sale arrives. */
  constructor(
    private readonly drawers: readonly Drawer[],
    private readonly since: Instant,
  ) {}

  add(entry: LedgerEntry): void {
    if (entry.kind === "cashUp") this.steps.push(entry);
    if (!("method" in entry) || entry.method === "online" || entry.at < this.since) return;
    const place = entry.method === "card" ? CARDS : drawerOfDevice(this.drawers, entry.deviceId);
    const { amount, lastAt } = this.takings.get(place) ?? NOTHING;
    const more =
      entry.kind === "refund" ? -entry.amount : signOf(entry) * (entry.amount + entry.tip);
    this.takings.set(place, {
      amount: amount + more,
      lastAt: entry.at > lastAt ? entry.at : lastAt,
    });
  }

  figures(): CashUp {
    const inUse = this.drawers.filter(
      ({ id, active }) => active || this.steps.some(({ drawerId }) => drawerId === id),
    );
    const cards = this.takings.get(CARDS) ?? NOTHING;
    const cardTotal = this.steps.filter(({ step }) => step === "cardTotal").at(-1);
    return {
      drawers: [MAIN_DRAWER, ...inUse].map((drawer) => this.drawerFigures(drawer)),
      cards: reconciled(cards.amount, cards, cardTotal),
    };
  }

  /** A float or a count that is entered again replaces the last. */
  private drawerFigures({ id, name }: typeof MAIN_DRAWER): DrawerFigures {
    const done = (...steps: CashUpEntry["step"][]): CashUpEntry[] =>
      this.steps.filter(({ step, drawerId }) => drawerId === id && steps.includes(step));
    const takings = this.takings.get(id) ?? NOTHING;
    const float = done("float").at(-1)?.amount ?? 0;
    const paidIn = sumBy(done("paidIn"), ({ amount }) => amount);
    const paidOut = sumBy(done("paidOut"), ({ amount }) => amount);
    return {
      drawerId: id,
      name,
      float,
      cashTaken: takings.amount,
      paidIn,
      paidOut,
      noSales: done("noSale").length,
      paidInAndOut: done("paidIn", "paidOut").map(({ step, amount, reason, at, staffId }) => ({
        step,
        amount,
        reason,
        at,
        staffId,
      })),
      ...reconciled(float + takings.amount + paidIn - paidOut, takings, done("count").at(-1)),
    };
  }
}
