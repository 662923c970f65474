import { groupBy } from "../collections";
import type { OtherAction } from "../commands/types";
import { COURSES, type Course } from "../menu/types";
import type { Instant } from "../time/venueTime";
import type { KitchenStatus, Ticket, TicketLine } from "./types";

export type Station = "both" | "food" | "drinks";
export type Urgency = "fresh" | "slow" | "late";

export const COURSE_NAMES: Record<Course, string> = {
  drink: "Drinks",
  starter: "Starters",
  main: "Mains",
  dessert: "Desserts",
};

const RECALLED = 20;

/** One ticket as one station sees it. */
export interface Docket {
  ticket: Ticket;
  lines: TicketLine[];
  /** `held` while all that is left waits to be fired; `voided` when all of it was struck out. */
  stage: "new" | "in_progress" | "held" | "voided" | "done";
  /** When the oldest thing still to make was sent or, once done, when it was finished. */
  since: Instant;
}

export const isMade = ({ status }: TicketLine): boolean =>
  status === "ready" || status === "served";
const isOnTheGo = (line: TicketLine): boolean => line.firedAt !== null && !isMade(line);

export const urgencyAfter = (minutes: number): Urgency =>
  minutes >= 20 ? "late" : minutes >= 10 ? "slow" : "fresh";

function stageOf(lines: readonly TicketLine[]): Docket["stage"] {
  const going = lines.filter(isOnTheGo);
  const wanted = going.filter(({ qty }) => qty > 0);
  if (wanted.length > 0)
    return wanted.some((line) => line.status === "new") ? "new" : "in_progress";
  if (going.length > 0) return "voided";
  return lines.some((line) => line.firedAt === null && line.qty > 0) ? "held" : "done";
}

export function docketFor(ticket: Ticket, station: Station): Docket | undefined {
  const lines = ticket.lines.filter(
    ({ course }) => station === "both" || (course === "drink") === (station === "drinks"),
  );
  // Whoever rings drinks at the counter pours them, so only a drinks screen is told of those.
  const isPouredAtTill =
    ticket.billKind === "counter" &&
    ticket.channel === "till" &&
    lines.every(({ course }) => course === "drink");
  if (lines.length === 0 || (isPouredAtTill && station === "both")) return undefined;
  const stage = stageOf(lines);
  const since =
    stage === "done"
      ? lines
          .map((line) => line.statusAt)
          .sort()
          .at(-1)
      : lines.flatMap((line) => (isOnTheGo(line) ? (line.firedAt ?? []) : [])).sort()[0];
  return { ticket, lines, stage, since: since ?? ticket.sentAt };
}

/** What is still to make, oldest first and held courses last; and the latest finished. */
export function boardOf(dockets: readonly Docket[]): { waiting: Docket[]; recall: Docket[] } {
  const byTime = [...dockets].sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
  const at = (...stages: Docket["stage"][]): Docket[] =>
    byTime.filter(({ stage }) => stages.includes(stage));
  return {
    waiting: [...at("new", "in_progress", "voided"), ...at("held")],
    recall: at("done").slice(-RECALLED).reverse(),
  };
}

export const byCourse = (lines: readonly TicketLine[]): [Course, TicketLine[]][] =>
  [...groupBy(lines, ({ course }) => course)].sort(
    ([a], [b]) => COURSES.indexOf(a) - COURSES.indexOf(b),
  );

export const setStatus = (
  ticket: Ticket,
  lines: readonly TicketLine[],
  status: KitchenStatus,
): OtherAction => ({
  type: "setKitchenStatus",
  ticketId: ticket.id,
  lineIds: lines.map(({ id }) => id),
  status,
});

/** What a tap does: start it, finish it, clear it if struck out, or bring a finished one back. */
export function bump({ ticket, lines, stage, since }: Docket): OtherAction | null {
  if (stage === "held") return null;
  if (stage === "done") {
    const last = lines.filter(({ statusAt }) => statusAt === since);
    return setStatus(ticket, last, "in_progress");
  }
  const next = { new: "in_progress", in_progress: "ready", voided: "served" } as const;
  return setStatus(ticket, lines.filter(isOnTheGo), next[stage]);
}

export const readyLines = (ticket: Ticket | undefined): TicketLine[] =>
  ticket?.lines.filter(({ status, qty }) => status === "ready" && qty > 0) ?? [];
