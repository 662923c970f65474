import { centred, outlined } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space, TARGET } from "@/theme/tokens";
import { unlayered } from "@/theme/unlayered";

export const useStyles = themedStyles((colors) => ({
  base: {
    ...unlayered,
    ...outlined(colors, radius.control),
    ...centred,
    flexDirection: "row",
    gap: space.sm,
    minWidth: TARGET,
    maxWidth: "100%",
  },
  regular: { minHeight: TARGET, paddingHorizontal: space.md },
  medium: { minHeight: 48, paddingHorizontal: space.lg },
  large: { minHeight: 56, paddingHorizontal: space.lg },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: "auto", paddingHorizontal: space.sm },

  "filled accent": { backgroundColor: colors.accent, borderColor: colors.accent },
  "filled neutral": { backgroundColor: colors.recessed, borderColor: colors.recessed },
  "filled danger": { backgroundColor: colors.bad, borderColor: colors.bad },
  "outline accent": { borderColor: colors.accentText },
  "outline neutral": {},
  "outline danger": {},
  plain: { backgroundColor: "transparent", borderColor: "transparent" },
  selected: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentText,
    boxShadow: `inset 0 0 0 1px ${colors.accentText}`,
  },
  unavailable: { backgroundColor: colors.recessed, borderColor: colors.hairline },
  pressedAccent: { backgroundColor: colors.accentPressed, borderColor: colors.accentPressed },

  label: { fontWeight: "600", flexShrink: 1, textAlign: "center" },
  regularLabel: { fontSize: 14 },
  mediumLabel: { fontSize: 15 },
  largeLabel: { fontSize: 17, lineHeight: 22 },
}));
