import { sumBy } from "../collections";
import { costOpenParts, divideBalance, owedByOpenParts } from "./allocate";
import { emptyPart, freeNumbers, inPartOrder, openParts } from "./parts";
import { paymentsOfPart, takenBy } from "./payments";
import { perUnit, toShareRuns } from "./runs";
import { figuresOf } from "./totals";
import type { Bill, Part, ShareRun } from "./types";

function isCovered(bill: Bill, part: Part): boolean {
  const { paid, pending } = takenBy(bill, paymentsOfPart(bill, part));
  return paid + pending > 0 && paid + pending >= part.share.amount;
}

/** A part whose payment failed, was undone or was handed back is unpaid again, if its split stands. */
function thaw(bill: Bill): Bill {
  const parts = bill.parts.flatMap((part) => {
    if (!part.frozen || isCovered(bill, part)) return part;
    return part.frozen.mode === bill.splitMode ? { ...part, frozen: null } : [];
  });
  return { ...bill, parts };
}

function withSomeoneToPay(bill: Bill): Bill {
  if (openParts(bill).length > 0 || owedByOpenParts(figuresOf(bill)) === 0) return bill;
  return {
    ...bill,
    parts: inPartOrder([...bill.parts, ...freeNumbers(bill.parts, 1).map(emptyPart)]),
  };
}

/** Gives units that have no guest to the first unpaid one, and adds guests that lines name. */
function seatEveryUnit(bill: Bill): Bill {
  const known = new Map(bill.parts.map((part) => [part.part, part]));
  const named = new Set(bill.lines.flatMap((line) => line.shares.flatMap((run) => run.parts)));
  const added = [...named].filter((part) => part > 0 && !known.has(part)).map(emptyPart);
  const seated = withSomeoneToPay({ ...bill, parts: inPartOrder([...bill.parts, ...added]) });
  const first = openParts(seated)[0]?.part;
  if (first === undefined) return seated;

  const isGuest = (part: number): boolean => part > 0 && known.get(part)?.frozen?.mode !== "equal";
  const isSeated = (run: ShareRun): boolean => run.parts.length > 0 && run.parts.every(isGuest);
  const seat = (run: ShareRun): ShareRun => {
    const parts = run.parts.map((part) => (isGuest(part) ? part : first));
    return { ...run, parts: new Set(parts).size > 1 ? parts : [parts[0] ?? first] };
  };
  if (bill.lines.every((line) => line.shares.every(isSeated))) return seated;
  const lines = bill.lines.map((line) =>
    line.shares.every(isSeated)
      ? line
      : { ...line, shares: toShareRuns(perUnit(line.shares.map(seat))) },
  );
  return { ...seated, lines };
}

function freeze(bill: Bill): Bill {
  const parts = bill.parts.map((part, index) => {
    const own = !part.frozen && isCovered(bill, part) && figuresOf(bill).parts[index];
    if (!own) return part;
    const { mode, vat, items } = own;
    return { ...part, frozen: { mode, vat, items, servicePercent: bill.servicePercent } };
  });
  return { ...bill, parts };
}

const layoutOf = (bill: Bill): string =>
  `${bill.splitMode} ${bill.parts.map(({ part, noService }) => `${part}${noService}`).join()}`;

/** Restores the split's promises after any change: paid parts stand, and the rest make the balance. */
export function settleParts(before: Bill, after: Bill): Bill {
  if (after.parts.length === 0 && after.splitMode === null) return after;
  const thawed = thaw(after);
  if (thawed.splitMode === null) return thawed;

  const bill = thawed.splitMode === "items" ? seatEveryUnit(thawed) : withSomeoneToPay(thawed);
  const open = openParts(bill);
  if (open.length === 0) return bill;
  const isSameSplit =
    bill.lines === before.lines &&
    bill.servicePercent === before.servicePercent &&
    layoutOf(bill) === layoutOf(before);
  if (!isSameSplit) return freeze(divideBalance(costOpenParts(bill)));
  const figures = figuresOf(bill);
  const stillAddsUp =
    figures.parts.every((part) => part.frozen || part.paid <= part.amount) &&
    sumBy(open, ({ share }) => share.amount) === owedByOpenParts(figures);
  return freeze(stillAddsUp ? bill : divideBalance(bill));
}
