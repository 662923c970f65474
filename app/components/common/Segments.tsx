import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { feelTap } from "@/platform/haptics";
import { useColors, useScheme } from "@/theme/scheme";
import type { ChoiceProps } from "./choices";
import { useStyles } from "./Segments.styles";

export interface SegmentsProps<Value> extends ChoiceProps<Value> {
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <SegmentedControl
      accessibilityLabel={label}
      appearance={useScheme()}
      values={options.map((option) => option.label)}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        feelTap();
        const option = options[nativeEvent.selectedSegmentIndex];
        if (option) onChange(option.value);
      }}
      tintColor={colors.accent}
      backgroundColor={colors.recessed}
      fontStyle={{ color: colors.muted, fontSize: 15, fontWeight: "600" }}
      activeFontStyle={{ color: colors.onAccent, fontSize: 15, fontWeight: "600" }}
      style={[styles.native, style]}
    />
  );
}
