import { centred, outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space, TARGET } from "@/theme/tokens";
import { unlayered } from "@/theme/unlayered";

export const useStyles = themedStyles((colors) => ({
  row: {
    ...unlayered,
    ...outlined(colors, radius.control),
    flexDirection: "row",
    marginBottom: space.sm,
  },
  picked: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  fixed: { backgroundColor: "transparent", borderStyle: "dotted" },
  handle: { ...unlayered, ...centred, width: TARGET },
  body: {
    ...unlayered,
    ...row,
    flex: 1,
    gap: space.sm,
    minWidth: 0,
    minHeight: 54,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  qty: { minWidth: 18 },
  words: { ...unlayered, flex: 1, minWidth: 0 },
}));
