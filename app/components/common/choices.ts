export interface Choice<Value> {
  value: Value;
  label: string;
}

/** What every control that picks one of several takes. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
