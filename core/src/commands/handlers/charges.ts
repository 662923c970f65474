import { repriceOrder } from "../../bills/runs";
import { replaceById } from "../../collections";
import { LIMITS } from "../../limits";
import { clash, invalid } from "../../refusal";
import { requireLine, requireOpen, requireWhole, type Handler } from "../workbench";

function requirePercent(percent: number): void {
  if (!(percent >= 0 && percent <= 100)) throw invalid("percent", "Give a percentage up to 100.");
}

/** A discount on the bill stands until it is changed, so it also covers later rounds. A comp does not. */
export const setDiscount: Handler<"setDiscount"> = (bill, { lineId, size, reason }, bench) => {
  requireOpen(bill);
  if (size && "percent" in size) requirePercent(size.percent);
  else if (size) requireWhole(size.amount, "amount", 0, LIMITS.amount);

  const discount = size && { ...size, ...bench.approved(reason) };
  if (lineId !== undefined) {
    return { ...bill, lines: replaceById(bill.lines, { ...requireLine(bill, lineId), discount }) };
  }
  return {
    ...bill,
    discount,
    lines: bill.lines.map((line) => ({ ...line, outsideDiscount: false })),
  };
};

export const useReward: Handler<"useReward"> = (bill, { lineId, customerId }) => {
  requireOpen(bill);
  const line = requireLine(bill, lineId);
  if (line.rewardQty + line.paidQty >= line.qty) {
    throw clash("nothing_to_reward", `There is no unpaid ${line.name} left to make free.`);
  }
  const rewardCustomerId = customerId ?? bill.customerId ?? undefined;
  if (line.rewardQty > 0 && (line.rewardCustomerId ?? rewardCustomerId) !== rewardCustomerId) {
    throw clash("reward_taken", `That ${line.name} already has another customer's reward.`);
  }
  const lines = replaceById(bill.lines, {
    ...line,
    rewardQty: line.rewardQty + 1,
    rewardCustomerId,
  });
  return { ...bill, lines: repriceOrder(lines, line.orderId) };
};

export const setService: Handler<"setService"> = (bill, { percent }) => {
  requireOpen(bill);
  requirePercent(percent);
  return { ...bill, servicePercent: percent };
};
