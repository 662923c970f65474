import { StyleSheet } from "react-native";
import { centred, row } from "@/theme/mixins";
import { palettes, radius, space, TARGET } from "@/theme/tokens";

/** A toast is dark in both schemes. */
export const toastColors = palettes.dark;

export const styles = StyleSheet.create({
  // It sits at the top and lets taps through, so it never blocks the buttons that take money.
  dock: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    zIndex: 10,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    ...row,
    gap: space.sm,
    maxWidth: "100%",
    minHeight: 48,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: toastColors.hairline,
    backgroundColor: toastColors.recessed,
    boxShadow: "0 6px 24px rgba(0,0,0,0.28)",
    flexShrink: 1,
  },
  passive: { pointerEvents: "none" },
  message: {
    flexShrink: 1,
    maxWidth: 440,
    paddingVertical: space.md,
    paddingRight: space.md,
    color: toastColors.text,
  },
  undo: { ...centred, minHeight: TARGET, paddingHorizontal: space.md },
  undoLabel: { color: toastColors.accentText },
});
