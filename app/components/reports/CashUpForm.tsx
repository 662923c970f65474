import type { Pence } from "@tillhouse/core/money/rounding";
import type { CASH_UP_STEPS } from "@tillhouse/core/reports/ledger";
import type { ReactElement } from "react";
import { saveTo } from "@/api/resources";
import { RecordForm } from "@/components/form/RecordForm";

export interface CashUpTask {
  step: (typeof CASH_UP_STEPS)[number];
  drawer?: { drawerId: string; name: string };
}

export const STEP_WORDS: Record<
  CashUpTask["step"],
  { title: string; amount: string; hint?: string }
> = {
  float: {
    title: "Float",
    amount: "Opening float",
    hint: "What was in the drawer before trading.",
  },
  paidIn: { title: "Paid in", amount: "Amount" },
  paidOut: { title: "Paid out", amount: "Amount" },
  count: {
    title: "Count",
    amount: "Cash counted",
    hint: "All that is in the drawer, float and tips included.",
  },
  cardTotal: {
    title: "Machine total",
    amount: "Card machine total",
    hint: "Of all your machines, with tips and less refunds.",
  },
};

export function CashUpForm({
  step,
  drawer,
  onClose,
}: CashUpTask & { onClose: () => void }): ReactElement {
  const { title, amount, hint } = STEP_WORDS[step];
  return (
    <RecordForm<{ amount: Pence | null; reason: string }>
      title={title}
      subtitle={drawer?.name}
      initial={{ amount: null, reason: "" }}
      fields={[
        {
          kind: "money",
          name: "amount",
          label: amount,
          hint,
          required: true,
          input: { autoFocus: true },
        },
        (step === "paidIn" || step === "paidOut") && {
          kind: "text",
          name: "reason",
          label: "Reason",
          required: true,
        },
      ]}
      onSave={saveTo("/cash-up", null, (values) => ({
        ...values,
        step,
        drawerId: drawer?.drawerId,
      }))}
      onClose={onClose}
    />
  );
}
