import type { ReactElement } from "react";
import { View } from "react-native";
import { useStyles } from "./LoadingRows.styles";

export function LoadingRows({ count = 5 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.bar, styles.long]} />
          <View style={[styles.bar, styles.short]} />
        </View>
      ))}
    </View>
  );
}
