import { centred, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  row: {
    ...row,
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -2,
  },
  last: { borderBottomWidth: 0 },
  selected: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.recessed },
  badge: {
    ...centred,
    width: 36,
    height: 36,
    borderRadius: 10,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1, minWidth: 0, gap: 1 },
  title: { fontWeight: "600" },
}));
