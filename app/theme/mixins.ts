import type { TextStyle, ViewStyle } from "react-native";
import { fontFamily, radius, space, TARGET, type Colors, type StatusTone } from "./tokens";

export const row = { flexDirection: "row", alignItems: "center" } as const;
export const centred = { alignItems: "center", justifyContent: "center" } as const;

export const outlined = (colors: Colors, corner: number = radius.card): ViewStyle => ({
  backgroundColor: colors.card,
  borderColor: colors.hairline,
  borderWidth: 1,
  borderRadius: corner,
});

/** The box and type of anything that takes input. */
export const inputBox = (colors: Colors): TextStyle & ViewStyle => ({
  minHeight: TARGET,
  minWidth: 0,
  paddingHorizontal: space.md,
  backgroundColor: colors.field,
  borderColor: colors.hairline,
  borderWidth: 1,
  borderRadius: radius.control,
  color: colors.text,
  fontFamily,
  // Safari on a phone zooms the page in on any smaller field.
  fontSize: 16,
});

export const tints = (colors: Colors): Record<StatusTone, ViewStyle> => ({
  neutral: { backgroundColor: colors.recessed },
  accent: { backgroundColor: colors.accentTint },
  good: { backgroundColor: colors.goodTint },
  warning: { backgroundColor: colors.warningTint },
  bad: { backgroundColor: colors.badTint },
});
