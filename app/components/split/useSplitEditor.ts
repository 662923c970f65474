import { undoOf } from "@tillhouse/core/bills/splitEdits";
import type { BillAction } from "@tillhouse/core/commands/types";
import { useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { showFailure } from "@/components/common/toast";
import { useLiveStore } from "@/hooks/useLiveStore";
import { dispatch } from "@/sync/commands";
import { readBooks } from "@/sync/copy";

export type EditSplit = (action: BillAction) => Promise<void>;

interface Step {
  undo: BillAction;
  /** A payment freezes a part, so steps from before it no longer apply. */
  payments: number;
}

/** What can be undone, newest last. It is a store so that a step redraws only the Undo button. */
export type Steps = StoreApi<Step[]>;

export function useSplitEditor(billId: string): { edit: EditSplit; steps: Steps } {
  const [steps] = useState(() => createStore<Step[]>(() => []));
  const edit: EditSplit = async (action) => {
    const before = readBooks().bill(billId);
    if (!before) return;
    const step = { undo: undoOf(before, action), payments: before.payments.length };
    await dispatch(action).then(
      () => steps.setState((earlier) => [...earlier, step], true),
      showFailure,
    );
  };
  return { edit, steps };
}

export function useUndo(steps: Steps, payments: number): (() => void) | null {
  const last = useLiveStore(steps, (taken) => taken.at(-1));
  if (last?.payments !== payments) return null;
  return () => {
    steps.setState((taken) => taken.slice(0, -1), true);
    dispatch(last.undo).catch(showFailure);
  };
}
