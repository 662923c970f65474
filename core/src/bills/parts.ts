import { range } from "../collections";
import { perUnit } from "./runs";
import type { Bill, BillLine, Part, ShareRun, SplitMode } from "./types";

export const emptyPart = (part: number): Part => ({
  part,
  paymentIds: [],
  noService: false,
  share: { amount: 0, goods: 0, service: 0, waived: 0 },
  frozen: null,
});

export const frozenParts = (bill: Bill): Part[] => bill.parts.filter((part) => part.frozen);
export const openParts = (bill: Bill): Part[] => bill.parts.filter((part) => !part.frozen);
export const inPartOrder = (parts: readonly Part[]): Part[] =>
  [...parts].sort((a, b) => a.part - b.part);

/** The lowest part numbers that none of these parts has. */
export const freeNumbers = (taken: readonly Pick<Part, "part">[], count: number): number[] =>
  range(taken.length + count, 1)
    .filter((number) => !taken.some(({ part }) => part === number))
    .slice(0, count);

/** Whether a paid guest has these units, or a share of them. */
export const isPaidFor = (bill: Bill, run: ShareRun): boolean =>
  bill.parts.some(({ part, frozen }) => frozen?.mode === "items" && run.parts.includes(part));

/** Positions of the line's units that no paid guest has. */
export const unpaidUnits = (bill: Bill, line: BillLine): number[] =>
  perUnit(line.shares).flatMap((run, unit) => (isPaidFor(bill, run) ? [] : unit));

/** Where a line starts: with the guest it was rung for, unless they have paid. */
export const startingParts = (bill: Bill, guest: number | null): number[] =>
  guest === null || frozenParts(bill).some(({ part }) => part === guest) ? [] : [guest];

export const guestLetter = (part: number): string =>
  part <= 26 ? String.fromCharCode(64 + part) : String(part);

export const guestName = (part: number): string => `Guest ${guestLetter(part)}`;

export const partName = (part: number, mode: SplitMode): string =>
  mode === "items" ? guestName(part) : `Share ${part}`;

export const partPaidBy = (bill: Bill, paymentId: string): number | undefined =>
  bill.parts.find(({ paymentIds }) => paymentIds.includes(paymentId))?.part;
