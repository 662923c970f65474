import type { Bill } from "../bills/types";
import { LIMITS } from "../limits";
import { clash, notFound } from "../refusal";
import { approvalNeeded, needsApproval } from "./approval";
import * as charges from "./handlers/charges";
import * as orders from "./handlers/orders";
import * as payments from "./handlers/payments";
import * as refunds from "./handlers/refunds";
import * as splits from "./handlers/splits";
import * as tabs from "./handlers/tabs";
import * as transfers from "./handlers/transfers";
import { settle } from "./settle";
import type {
  BillAction,
  BillActionOf,
  BillActions,
  Books,
  Command,
  Effects,
  OtherAction,
} from "./types";
import { requireWhole, Workbench, type Handler } from "./workbench";

const HANDLERS: { [T in keyof BillActions]: Handler<T> } = {
  openBill: (bill) => bill,
  editBill: tabs.editBill,
  markPrinted: tabs.markPrinted,
  closeBill: tabs.closeBill,
  recordHold: tabs.recordHold,
  addOrder: (bill, action, bench) =>
    (action.tenders ?? []).reduce(
      (sale, tender) => payments.takeTender(sale, tender, bench),
      orders.addOrder(bill, action, bench),
    ),
  withdrawOrder: orders.withdrawOrder,
  voidLine: orders.voidLine,
  fireCourse: orders.fireCourse,
  markToldKitchen: orders.markToldKitchen,
  moveLines: transfers.moveLines,
  mergeBill: transfers.mergeBill,
  setDiscount: charges.setDiscount,
  useReward: charges.useReward,
  setService: charges.setService,
  setPartService: splits.setPartService,
  splitEqually: splits.splitEqually,
  splitByItem: splits.splitByItem,
  assignUnits: splits.assignUnits,
  dropSplit: splits.dropSplit,
  pay: payments.pay,
  resolvePayment: payments.resolvePayment,
  keepChange: payments.keepChange,
  reversePayment: payments.reversePayment,
  correctMethod: payments.correctMethod,
  writeOff: payments.writeOff,
  refund: refunds.refund,
  resolveRefund: refunds.resolveRefund,
};

const handle = <T extends keyof BillActions>(
  bill: Bill,
  action: BillActionOf<T>,
  bench: Workbench,
): Bill => HANDLERS[action.type](bill, action, bench);

function applyToBill(action: BillAction, bench: Workbench): void {
  const { books, command } = bench;
  const existing = bench.findBill(action.billId);
  if (existing?.commandIds.includes(command.id)) return;
  if (command.approvedBy === null && needsApproval(books, command)) {
    throw approvalNeeded();
  }
  if (existing && action.type === "openBill") throw clash("duplicate", "That tab already exists.");
  if (!existing && (action.type === "openBill" || action.type === "addOrder") && action.opening) {
    tabs.openBill(action.billId, action.opening, bench);
  }
  bench.putBill(handle(bench.bill(action.billId), action, bench));
  for (const bill of bench.bills.values()) bench.putBill(settle(books.bill(bill.id), bill, bench));
}

function applyOther(action: OtherAction, bench: Workbench): void {
  if (action.type === "setRemaining") {
    const product = bench.product(action.productId);
    if (!product) throw notFound("product");
    if (action.remaining !== null) requireWhole(action.remaining, "remaining", 0, LIMITS.amount);
    bench.putProduct({ ...product, remaining: action.remaining });
    return;
  }
  if (!bench.books.ticket(action.ticketId)) throw notFound("ticket");
  const bumped = { status: action.status, statusAt: bench.command.at };
  bench.editTicket(action.ticketId, ({ lines }) => ({
    lines: lines.map((line) => (action.lineIds.includes(line.id) ? { ...line, ...bumped } : line)),
  }));
}

/**
 * The one way that bills and tickets change, on a device and on the server alike.
 * It throws a `Refusal` or returns every changed record, and never alters the books.
 */
export function applyCommand(books: Books, command: Command): Effects {
  const bench = new Workbench(books, command);
  const { action } = command;
  if ("billId" in action) applyToBill(action, bench);
  else applyOther(action, bench);
  return bench.effects();
}
