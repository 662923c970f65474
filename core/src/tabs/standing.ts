import { activeHolds } from "../bills/payments";
import { figuresOf } from "../bills/totals";
import type { Bill } from "../bills/types";
import { sumBy } from "../collections";
import { coursesIn } from "../drafts/rounds";
import { COURSE_NAMES, readyLines } from "../kitchen/board";
import type { Ticket } from "../kitchen/types";
import type { Course } from "../menu/types";
import { formatMoneyShort } from "../money/format";
import type { Instant } from "../time/venueTime";

export interface TabFlag {
  label: string;
  tone: "neutral" | "accent" | "good" | "warning" | "bad";
}

/** Tabs, and counter sales that were left part-way. Bookings and web orders have their own lists. */
export const isListedOpen = ({ status, kind }: Bill): boolean =>
  status === "open" && (kind === "tab" || kind === "counter");

export const isServedBy = (bill: Bill, staffId: string | undefined): boolean =>
  bill.openedBy === staffId || bill.orders.some(({ createdBy }) => createdBy === staffId);

/** Bills that closed with something on them, newest first. */
export const closedSince = (start: Instant, bills: readonly Bill[]): Bill[] =>
  bills
    .filter(({ status, lines }) => status === "closed" && lines.length > 0)
    .filter(({ closedAt }) => closedAt !== null && closedAt >= start)
    .sort((a, b) => Date.parse(b.closedAt ?? "") - Date.parse(a.closedAt ?? ""));

export const heldCourses = (bill: Bill): Course[] =>
  coursesIn(bill.lines.filter(({ held }) => held));

export const ticketsOf = (bill: Bill, ticket: (id: string) => Ticket | undefined): Ticket[] =>
  bill.orders.flatMap(({ id }) => ticket(id) ?? []);

/** The most pressing thing about an open tab. */
export function flagFor(bill: Bill, tickets: readonly Ticket[], currency: string): TabFlag | null {
  const { balance, pending, paid, parts } = figuresOf(bill);
  const money = (amount: number): string => formatMoneyShort(amount, currency);
  if (balance < 0 && !bill.payments.some(({ deposit }) => deposit)) {
    return { label: `${money(-balance)} refund due`, tone: "bad" };
  }
  if (pending > 0) return { label: "Card waiting", tone: "warning" };
  const ready = tickets.flatMap(readyLines);
  if (ready.length > 0) {
    const isFood = ready.some(({ course }) => course !== "drink");
    return { label: isFood ? "Food ready" : "Drinks ready", tone: "good" };
  }
  const [held] = heldCourses(bill);
  if (held) return { label: `${COURSE_NAMES[held]} on hold`, tone: "neutral" };
  if (balance === 0 && paid > 0) return { label: "Paid", tone: "good" };
  const settled = parts.filter((part) => part.settled).length;
  if (settled > 0 && bill.splitMode) {
    const payers = parts.filter((part) => part.amount > 0).length;
    return { label: `${settled} of ${payers} paid`, tone: "accent" };
  }
  if (bill.printedAt) return { label: "Bill printed", tone: "warning" };
  const onCard = sumBy(activeHolds(bill), ({ amount }) => amount);
  if (onCard > 0) {
    const isOver = balance > onCard;
    const label = isOver ? `Over its ${money(onCard)} hold` : `${money(onCard)} held on card`;
    return { label, tone: isOver ? "warning" : "neutral" };
  }
  return paid > 0 ? { label: `${money(paid)} paid`, tone: "accent" } : null;
}
