import { sumBy } from "../collections";
import { equalShares, spread, type Pence } from "../money/rounding";
import type { BillFigures, PartFigures } from "./figures";
import { figuresOf } from "./totals";
import type { Bill, PartShare } from "./types";

/** What the unpaid parts have to come to together, counting what they have paid so far. */
export function owedByOpenParts({ balance, parts }: BillFigures): Pence {
  const beingPaid = sumBy(parts, (part) => (part.frozen ? part.balance : 0));
  return Math.max(0, balance - beingPaid) + sumBy(parts, (part) => (part.frozen ? 0 : part.paid));
}

type Divide = (owed: Pence, parts: readonly PartFigures[]) => Pence[];

/** A part that has already paid more than its share keeps that figure, and the rest divide again. */
function divideAbovePaid(owed: Pence, parts: readonly PartFigures[], divide: Divide): Pence[] {
  const amounts = divide(owed, parts);
  const overpaid = parts.filter((part, index) => part.paid > (amounts[index] ?? 0));
  if (overpaid.length === 0) return amounts;
  const rest = parts.filter((part) => !overpaid.includes(part));
  const again = divideAbovePaid(owed - sumBy(overpaid, (part) => part.paid), rest, divide);
  return parts.map((part) => again[rest.indexOf(part)] ?? part.paid);
}

type Share = Omit<PartShare, "waived">;

function equally(open: readonly PartFigures[], owed: Pence, goods: Pence, service: Pence): Share[] {
  const amounts = divideAbovePaid(owed, open, (sum, parts) => equalShares(sum, parts.length));
  const gross = spread(goods + service, amounts);
  const services = spread(service, gross);
  return amounts.map((amount, index) => ({
    amount,
    goods: (gross[index] ?? 0) - (services[index] ?? 0),
    service: services[index] ?? 0,
  }));
}

function byItem(open: readonly PartFigures[], owed: Pence, service: Pence): Share[] {
  const goods = open.map((part) => sumBy(part.items, (item) => item.amount));
  const services = spread(service, goods);
  const ownCost = (part: PartFigures): Pence => {
    const index = open.indexOf(part);
    return (goods[index] ?? 0) + (services[index] ?? 0);
  };
  // A deposit, or a discount on what a paid guest had, leaves a gap between items and balance.
  const amounts = divideAbovePaid(owed, open, (sum, parts) => {
    const costs = parts.map(ownCost);
    const gap = sum - sumBy(costs, (cost) => cost);
    const shares = spread(Math.abs(gap), costs);
    return costs.map((cost, index) => cost + Math.sign(gap) * (shares[index] ?? 0));
  });
  return amounts.map((amount, index) => ({
    amount,
    goods: goods[index] ?? 0,
    service: services[index] ?? 0,
  }));
}

/** Works out afresh what each unpaid part has to pay, so that they add up to the balance. */
export function allocate(bill: Bill): Bill {
  const figures = figuresOf({
    ...bill,
    parts: bill.parts.map((part) =>
      part.frozen ? part : { ...part, share: { ...part.share, waived: 0 } },
    ),
  });
  const open = figures.parts.filter((part) => !part.frozen);
  const left = (whole: Pence, field: "goods" | "service"): Pence =>
    Math.max(0, whole - sumBy(figures.parts, (part) => (part.frozen ? part[field] : 0)));
  const owed = owedByOpenParts(figures);
  const service = left(figures.serviceCharge, "service");
  const shares =
    bill.splitMode === "items"
      ? byItem(open, owed, service)
      : equally(open, owed, left(figures.goods, "goods"), service);

  const parts = bill.parts.map((part) => {
    const index = open.findIndex((each) => each.part === part.part);
    const share = shares[index];
    if (!share) return part;
    const unpaid = share.amount - (open[index]?.paid ?? 0);
    const waived = part.noService ? Math.min(share.service, unpaid) : 0;
    return {
      ...part,
      share: { ...share, amount: share.amount - waived, service: share.service - waived, waived },
    };
  });
  return { ...bill, parts };
}
