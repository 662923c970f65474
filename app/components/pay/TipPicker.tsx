import type { Pence } from "@tillhouse/core/money/rounding";
import { NO_TIP, type TipChoice } from "@tillhouse/core/money/tendering";
import { useState, type ReactElement } from "react";
import { ChipRow } from "@/components/common/ChipRow";
import { MoneyField } from "@/components/common/MoneyField";

const OTHER = -1;
const OPTIONS = [
  { value: 0, label: "None" },
  { value: 5, label: "5%" },
  { value: 10, label: "10%" },
  { value: OTHER, label: "Other" },
];

export function TipPicker({
  tip,
  onChange,
}: {
  tip: TipChoice;
  onChange: (tip: TipChoice) => void;
}): ReactElement {
  const [typed, setTyped] = useState<Pence | null>(("amount" in tip && tip.amount) || null);
  const picked = tip === NO_TIP ? 0 : "percent" in tip ? tip.percent : OTHER;
  const type = (amount: Pence | null): void => {
    setTyped(amount);
    onChange({ amount: amount !== null && amount > 0 ? amount : 0 });
  };
  const pick = (value: number): void => {
    if (value === OTHER) type(null);
    else onChange(value === 0 ? NO_TIP : { percent: value });
  };
  return (
    <>
      <ChipRow grow label="Tip" options={OPTIONS} value={picked} onChange={pick} />
      {picked === OTHER && (
        <MoneyField
          label="Tip amount"
          hideLabel
          placeholder="0.00"
          autoFocus
          value={typed}
          onChange={type}
        />
      )}
    </>
  );
}
