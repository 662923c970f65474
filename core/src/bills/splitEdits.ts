import { cachedPerObject, groupBy, sumBy } from "../collections";
import type { BillAction, BillActionOf } from "../commands/types";
import type { BillFigures } from "./figures";
import { openParts } from "./parts";
import { perUnit } from "./runs";
import type { Bill, PartItem } from "./types";

/** One row of a split by item. */
export interface GuestItem extends PartItem {
  key: string;
  part: number;
  name: string;
  modifiers: string[];
  /** Its guest, or one of those sharing it, has paid. */
  fixed: boolean;
}

/** How many of an item's units are picked, by its key. */
export type Picks = Readonly<Record<string, number>>;

export const guestItems = cachedPerObject(({ lines, parts }: BillFigures): GuestItem[] => {
  const byId = new Map(lines.map(({ line }) => [line.id, line]));
  const paid = new Set(parts.flatMap((p) => (p.frozen && p.mode === "items" ? p.part : [])));
  return parts.flatMap(({ part, items }) =>
    items.map((item, index) => ({
      ...item,
      key: `${part} ${item.lineId} ${item.units[0]}${item.sharedBy.length > 0 ? ` ${index}` : ""}`,
      part,
      name: byId.get(item.lineId)?.name ?? "Item",
      modifiers: byId.get(item.lineId)?.modifiers.map(({ name }) => name) ?? [],
      fixed: paid.has(part) || item.sharedBy.some((guest) => paid.has(guest)),
    })),
  );
});

/** Each tap picks one more unit, and one past the last lets go. A shared item goes whole. */
export function pickAnother(picks: Picks, item: GuestItem): Picks {
  const { [item.key]: picked = 0, ...others } = picks;
  if (picked >= item.units.length) return others;
  return { ...others, [item.key]: item.sharedBy.length > 0 ? item.units.length : picked + 1 };
}

export const pickedItems = (items: readonly GuestItem[], picks: Picks): GuestItem[] =>
  items.flatMap((item) => {
    const picked = picks[item.key];
    return picked && !item.fixed ? { ...item, units: item.units.slice(0, picked) } : [];
  });

export function describeItems(items: readonly GuestItem[]): string {
  const count = sumBy(items, ({ units }) => units.length);
  return items.length === 1 ? `${count} ${items[0]?.name}` : `${count} items`;
}

export const giveItems = (
  billId: string,
  items: readonly GuestItem[],
  parts: number[],
): BillActionOf<"assignUnits"> => ({
  type: "assignUnits",
  billId,
  moves: items.map(({ lineId, units }) => ({ lineId, units, parts })),
});

/** Where units are now, as the moves that would put them back. */
function movesBack(bill: Bill, lineIds: ReadonlySet<string>): BillActionOf<"assignUnits">["moves"] {
  const open = new Set(openParts(bill).map(({ part }) => part));
  return bill.lines
    .filter(({ id }) => lineIds.has(id))
    .flatMap(({ id, shares }) =>
      [...groupBy(perUnit(shares).entries(), ([, run]) => run)]
        .filter(([{ parts }]) => parts.length > 0 && parts.every((part) => open.has(part)))
        .map(([{ parts }, units]) => ({ lineId: id, units: units.map(([unit]) => unit), parts })),
    );
}

/** The action that takes back a change to this bill's split. */
export function undoOf(bill: Bill, action: BillAction): BillAction {
  const billId = bill.id;
  if (action.type === "assignUnits") {
    const moves = movesBack(bill, new Set(action.moves.map(({ lineId }) => lineId)));
    return { type: "assignUnits", billId, moves };
  }
  if (action.type === "setPartService") return { ...action, noService: !action.noService };
  if (action.type === "dropSplit" && bill.splitMode === "items") {
    const moves = movesBack(bill, new Set(bill.lines.map(({ id }) => id)));
    return { type: "assignUnits", billId, moves };
  }
  const unpaid = openParts(bill).length;
  if (bill.splitMode === "items") return { type: "splitByItem", billId, guests: unpaid };
  const isEqual = bill.splitMode === "equal" && unpaid > 1;
  return isEqual ? { type: "splitEqually", billId, ways: unpaid } : { type: "dropSplit", billId };
}
