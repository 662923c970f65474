import { centred, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  list: { flex: 1, minHeight: 0, gap: space.md },
  products: { gap: space.md, paddingBottom: space.lg },
  row: {
    ...row,
    gap: space.md,
    // The card's own edge hides the first row's line.
    marginTop: -1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.recessed },
  was: { textDecorationLine: "line-through" },
  add: {
    ...centred,
    width: 36,
    height: 36,
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  added: { backgroundColor: colors.accent },
}));
