import { countOf } from "@tillhouse/core/countOf";
import type { HourSales } from "@tillhouse/core/reports/salesReport";
import { hourTitle } from "@tillhouse/core/reports/tables";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Amount } from "@/components/common/Amount";
import { AppText } from "@/components/common/AppText";
import { useMoney } from "@/context/currency";
import { useStyles } from "./HourChart.styles";

export function HourChart({ hours }: { hours: readonly HourSales[] }): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const peak = Math.max(1, ...hours.map(({ gross }) => gross));
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.chart}>
      {hours.map(({ hour, gross, billCount }) => (
        <View
          key={hour}
          accessible
          role="img"
          aria-label={`${hourTitle(hour)}: ${money(gross)} from ${countOf(billCount, "bill")}`}
          style={styles.column}
        >
          <Amount value={gross} tone={gross === peak ? "accent" : "muted"} style={styles.label} />
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                gross === peak && styles.peak,
                { height: `${(100 * gross) / peak}%` },
              ]}
            />
          </View>
          <AppText tone="muted" style={styles.label}>
            {hourTitle(hour)}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}
