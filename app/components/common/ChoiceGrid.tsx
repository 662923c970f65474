import { Children, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { styles } from "./ChoiceGrid.styles";

/** Cells of one width, however the last row ends. */
export function ChoiceGrid({
  columns,
  children,
  ...view
}: ViewProps & { columns: number; children: ReactNode }): ReactElement {
  return (
    <View {...view} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>{child}</View>
      ))}
    </View>
  );
}
