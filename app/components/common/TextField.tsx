import type { ReactElement, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useColors } from "@/theme/scheme";
import { AppText } from "./AppText";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useStyles } from "./FieldFrame.styles";

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, "value" | "onChange" | "style"> {
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

const roomFor = (adornment: string): number => 17 + adornment.length * 10;

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  grow,
  style,
  prefix,
  suffix,
  onChange,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <FieldFrame {...{ label, hint, error, hideLabel, grow, style }}>
      <View style={styles.adorned}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          autoComplete="off"
          placeholderTextColor={colors.muted}
          {...input}
          onChangeText={onChange}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            !!error && styles.invalid,
            !!prefix && { paddingLeft: roomFor(prefix) },
            !!suffix && { paddingRight: roomFor(suffix) },
          ]}
        />
        {!!prefix && (
          <AppText tone="muted" style={styles.prefix} aria-hidden>
            {prefix}
          </AppText>
        )}
        {!!suffix && (
          <AppText tone="muted" style={styles.suffix} aria-hidden>
            {suffix}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}
