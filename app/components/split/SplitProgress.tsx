import type { BillFigures } from "@tillhouse/core/bills/figures";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Amount } from "@/components/common/Amount";
import { AppText } from "@/components/common/AppText";
import { useMoney } from "@/context/currency";
import { useStyles } from "./SplitProgress.styles";

export function useBalanceWords(): (balance: number) => string {
  const money = useMoney();
  return (balance) => (balance < 0 ? `${money(-balance)} to refund` : `${money(balance)} left`);
}

export function SplitProgress({ figures }: { figures: BillFigures }): ReactElement {
  const styles = useStyles();
  const balanceWords = useBalanceWords();
  const { total, paid, balance } = figures;
  return (
    <View style={styles.card}>
      <AppText variant="small" tone="muted">
        Total <Amount variant="label" value={total} />
      </AppText>
      <View aria-hidden style={styles.track}>
        <View style={[styles.paid, { width: `${Math.min(100, (100 * paid) / (total || 1))}%` }]} />
      </View>
      <AppText variant="small" tone="muted">
        Paid <Amount variant="label" tone="good" value={paid} />
      </AppText>
      <AppText variant="heading" tabular aria-live="polite">
        {balanceWords(balance)}
      </AppText>
    </View>
  );
}
