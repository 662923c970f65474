import { LIMITS } from "@tillhouse/core/limits";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { DigitKeys } from "./DigitKeys";

interface KeypadProps {
  value: number;
  onChange: (value: number) => void;
  /** The Enter key. */
  onSubmit?: () => void;
  max?: number;
  style?: StyleProp<ViewStyle>;
}

/** Digits shift in from the right, as on a till: 2, 0, 00 is £20.00. */
export function Keypad({ value, onChange, onSubmit, max, style }: KeypadProps): ReactElement {
  return (
    <DigitKeys
      doubleZero
      style={style}
      onEnter={onSubmit}
      onDelete={() => onChange(Math.floor(value / 10))}
      onDigits={(digits) => {
        const next = Number(`${value}${digits}`);
        if (next <= (max ?? LIMITS.amount)) onChange(next);
      }}
    />
  );
}
