import { formatDecimal } from "@tillhouse/core/money/format";
import { readMoney } from "@tillhouse/core/money/parse";
import type { ReactElement } from "react";
import { useMoney } from "@/context/currency";
import { NumberField, type NumberFieldProps } from "./NumberField";

/** Holds whole pence. */
export function MoneyField(field: NumberFieldProps): ReactElement {
  const money = useMoney();
  const symbol = money(0).replace("0.00", "").trim();
  return <NumberField prefix={symbol} read={readMoney} write={formatDecimal} {...field} />;
}
