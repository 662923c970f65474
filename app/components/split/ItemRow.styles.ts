import { centred, outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space, TARGET } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  row: { ...outlined(colors, radius.control), flexDirection: "row", marginBottom: space.sm },
  picked: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  fixed: { backgroundColor: "transparent", borderStyle: "dotted" },
  handle: { ...centred, width: TARGET },
  body: {
    ...row,
    flex: 1,
    gap: space.sm,
    minWidth: 0,
    minHeight: 54,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  qty: { minWidth: 18 },
  words: { flex: 1, minWidth: 0 },
}));
