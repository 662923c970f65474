import { placeTables, type Size } from "@tillhouse/core/tabs/floorPlan";
import type { Table } from "@tillhouse/core/venue/types";
import { useState, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useStyles } from "./FloorPlan.styles";

interface FloorPlanProps {
  tables: readonly Table[];
  /** A table's x and y are per cent of `plan`. */
  renderTable: (table: Table, size: Size, plan: Size) => ReactNode;
  /** Drawn beneath the tables. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Tables where they stand in the room. What each one shows is up to the caller. */
export function FloorPlan({ tables, renderTable, children, style }: FloorPlanProps): ReactElement {
  const styles = useStyles();
  const [plan, setPlan] = useState<Size | null>(null);
  return (
    <View role="group" aria-label="Floor plan" style={[styles.floor, style]}>
      <View style={styles.plan} onLayout={({ nativeEvent }) => setPlan(nativeEvent.layout)}>
        {children}
        {plan &&
          placeTables(tables, plan).map(({ table, left, top, width, height }) => (
            <View key={table.id} style={[styles.place, { left, top, width, height }]}>
              {renderTable(table, { width, height }, plan)}
            </View>
          ))}
      </View>
    </View>
  );
}
