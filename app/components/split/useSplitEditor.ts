import { undoOf } from "@tillhouse/core/bills/splitEdits";
import type { Bill } from "@tillhouse/core/bills/types";
import type { BillAction } from "@tillhouse/core/commands/types";
import { useState } from "react";
import { showFailure } from "@/components/common/toast";
import { dispatch } from "@/sync/commands";
import { readBooks } from "@/sync/copy";

export type EditSplit = (action: BillAction) => Promise<void>;

interface Step {
  undo: BillAction;
  /** A payment freezes a part, so steps from before it no longer apply. */
  payments: number;
}

export function useSplitEditor(bill: Bill): { edit: EditSplit; undo: (() => void) | null } {
  const [steps, setSteps] = useState<Step[]>([]);
  const billId = bill.id;
  const last = steps.at(-1);

  const edit: EditSplit = async (action) => {
    const before = readBooks().bill(billId);
    if (!before) return;
    const step = { undo: undoOf(before, action), payments: before.payments.length };
    await dispatch(action).then(() => setSteps((earlier) => [...earlier, step]), showFailure);
  };

  if (last?.payments !== bill.payments.length) return { edit, undo: null };
  const undo = (): void => {
    setSteps(steps.slice(0, -1));
    dispatch(last.undo).catch(showFailure);
  };
  return { edit, undo };
}
