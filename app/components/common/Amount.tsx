import type { Pence } from "@tillhouse/core/money/rounding";
import type { ReactElement } from "react";
import { useMoney } from "@/context/currency";
import { AppText, type AppTextProps } from "./AppText";

export function Amount({
  value,
  ...text
}: Omit<AppTextProps, "children"> & { value: Pence }): ReactElement {
  const money = useMoney();
  return (
    <AppText tabular {...text}>
      {money(value)}
    </AppText>
  );
}
