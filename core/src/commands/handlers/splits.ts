import {
  emptyPart,
  freeNumbers,
  frozenParts,
  inPartOrder,
  isPaidFor,
  openParts,
  partName,
  startingParts,
  unpaidUnits,
} from "../../bills/parts";
import { perUnit, toShareRuns } from "../../bills/runs";
import { leftToPay } from "../../bills/totals";
import type { Bill, BillLine, LineQty, Part } from "../../bills/types";
import { range } from "../../collections";
import { LIMITS } from "../../limits";
import { clash, invalid } from "../../refusal";
import { requireLine, requireOpen, requireWhole, type Handler } from "../workbench";

export function requireOpenPart(bill: Bill, number: number): Part {
  const part = bill.parts.find((each) => each.part === number);
  if (!part) throw clash("part_gone", "The split has changed, and that part is no longer in it.");
  if (part.frozen) {
    throw clash("part_paid", `${partName(number, part.frozen.mode)} is paid, or is being paid.`);
  }
  return part;
}

export const splitEqually: Handler<"splitEqually"> = (bill, { ways }, bench) => {
  requireOpen(bill);
  requireWhole(ways, "ways", 2, LIMITS.splitParts);
  const due = leftToPay(bill);
  if (due < ways) throw invalid("ways", `${bench.money(due)} cannot be shared ${ways} ways.`);
  const paid = frozenParts(bill);
  const parts = inPartOrder([...paid, ...freeNumbers(paid, ways).map(emptyPart)]);
  return { ...bill, splitMode: "equal", parts };
};

function checkGuests(bill: Bill, parts: readonly number[]): void {
  if (parts.length === 0 || new Set(parts).size < parts.length) {
    throw invalid("parts", "Name each guest once.");
  }
  for (const number of parts) {
    requireWhole(number, "parts", 1, LIMITS.splitParts + frozenParts(bill).length);
    if (bill.parts.some(({ part }) => part === number)) requireOpenPart(bill, number);
  }
}

function assign(bill: Bill, line: BillLine, units: readonly number[], parts: number[]): BillLine {
  checkGuests(bill, parts);
  const runs = perUnit(line.shares);
  const moved = { qty: units.length, parts };
  for (const unit of units) {
    const run = runs[unit];
    if (!run) throw clash("line_gone", `${line.name} has changed. Try that again.`);
    if (isPaidFor(bill, run)) throw clash("part_paid", `${line.name} has been paid for.`);
    runs[unit] = moved;
  }
  return { ...line, shares: toShareRuns(runs) };
}

/** Edits lines by id, one after another, without searching the bill for each. */
function editLines<E extends { lineId: string }>(
  bill: Bill,
  edits: readonly E[],
  apply: (line: BillLine, edit: E) => BillLine,
): Bill {
  const lines = new Map(bill.lines.map((line) => [line.id, line]));
  for (const edit of edits) {
    lines.set(edit.lineId, apply(lines.get(edit.lineId) ?? requireLine(bill, edit.lineId), edit));
  }
  return { ...bill, lines: [...lines.values()] };
}

function sendUnitsBack(bill: Bill, partsFor: (line: BillLine) => number[]): Bill {
  const lines = bill.lines.map((line) => {
    const runs = line.shares.map((run) =>
      isPaidFor(bill, run) ? run : { ...run, parts: partsFor(line) },
    );
    return { ...line, shares: toShareRuns(perUnit(runs)) };
  });
  return { ...bill, lines };
}

function applyMoves(bill: Bill, moves: readonly (LineQty & { parts: number[] })[]): Bill {
  const stray = moves.find(({ lineId }) => !bill.lines.some(({ id }) => id === lineId));
  if (stray) throw invalid("moves", "That item is not on this bill.");
  const unmoved = sendUnitsBack(bill, () => []);
  return editLines(unmoved, moves, (line, { qty, parts }) => {
    // A caller may send the whole split again, with the moves that paid guests already have.
    const stands = line.shares.some((run) => isPaidFor(bill, run) && `${run.parts}` === `${parts}`);
    if (stands) return line;
    checkGuests(bill, parts);
    const runs = perUnit(line.shares);
    const free = unpaidUnits(bill, line).filter((unit) => runs[unit]?.parts.length === 0);
    if (qty > free.length) throw invalid("moves", `Only ${free.length} of ${line.name} can move.`);
    return assign(bill, line, free.slice(0, qty), parts);
  });
}

/** The split by item with this many unpaid guests, or more if later ones have items or payments. */
function withGuests(bill: Bill, guests: number): Bill {
  const paid = frozenParts(bill);
  const kept = bill.splitMode === "items" ? openParts(bill) : [];
  const inUse = new Set([
    ...freeNumbers(paid, guests),
    ...kept.flatMap(({ part, paymentIds }) => (paymentIds.length > 0 ? part : [])),
    ...bill.lines.flatMap((line) => line.shares.flatMap((run) => run.parts)),
  ]);
  const parts = range(Math.max(...inUse), 1).map(
    (number) => [...paid, ...kept].find(({ part }) => part === number) ?? emptyPart(number),
  );
  const later = paid.filter((part) => !parts.includes(part));
  return { ...bill, splitMode: "items", parts: [...parts, ...later] };
}

export const splitByItem: Handler<"splitByItem"> = (bill, { guests, moves }) => {
  requireOpen(bill);
  const wanted = guests ?? (moves ? 1 : 2);
  requireWhole(wanted, "guests", 1, LIMITS.splitParts);
  return withGuests(moves ? applyMoves(bill, moves) : bill, wanted);
};

export const assignUnits: Handler<"assignUnits"> = (bill, { moves }) => {
  requireOpen(bill);
  const moved = editLines(bill, moves, (line, { units, parts }) =>
    assign(bill, line, units, parts),
  );
  return bill.splitMode === "items" ? moved : withGuests(moved, 2);
};

export const dropSplit: Handler<"dropSplit"> = (bill) => {
  requireOpen(bill);
  const undone = sendUnitsBack(bill, (line) => startingParts(bill, line.guest));
  return { ...undone, splitMode: null, parts: frozenParts(bill) };
};

export const setPartService: Handler<"setPartService"> = (bill, { part, noService }) => {
  requireOpen(bill);
  const changed = requireOpenPart(bill, part);
  return {
    ...bill,
    parts: bill.parts.map((each) => (each === changed ? { ...each, noService } : each)),
  };
};
