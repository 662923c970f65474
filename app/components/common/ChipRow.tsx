import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Chip } from "./Chip";
import { useStyles } from "./Chip.styles";
import type { ChoiceProps } from "./choices";

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  /** Without one of these, the row scrolls sideways. */
  wrap?: boolean;
  grow?: boolean;
}

export function ChipRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
  grow,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = (
    <View role="group" aria-label={label} style={[styles.row, wrap && styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          grow={grow}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap || grow) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}
