import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "./AppText";
import { useStyles } from "./FieldFrame.styles";

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface FieldProps<Value> extends FieldLabels {
  value: Value;
  onChange: (value: Value) => void;
}

/** A label above a control, and its error or hint beneath. */
export function FieldFrame({
  label,
  hint,
  error,
  hideLabel,
  grow,
  style,
  children,
}: FieldLabels & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, grow && styles.grow, style]}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText variant="label" tone="bad" role="alert">
          {error}
        </AppText>
      ) : (
        !!hint && (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}
