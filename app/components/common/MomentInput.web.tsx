import type { CSSProperties, ReactElement } from "react";
import { inputBox } from "@/theme/mixins";
import { useColors } from "@/theme/scheme";
import { space } from "@/theme/tokens";
import type { MomentInputProps } from "./MomentInput";

export function MomentInput({
  mode,
  label,
  value,
  invalid,
  onChange,
}: MomentInputProps): ReactElement {
  const colors = useColors();
  const { paddingHorizontal: _, ...box } = inputBox(colors);
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      max={mode === "date" ? "9999-12-31" : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...(box as CSSProperties),
        boxSizing: "border-box",
        width: "100%",
        borderStyle: "solid",
        borderColor: invalid ? colors.badText : colors.hairline,
        paddingInline: space.sm,
      }}
    />
  );
}
