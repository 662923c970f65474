import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.recessed,
  },
  summary: { flexGrow: 1, flexBasis: 140, minWidth: 0 },
  fullRow: { flexGrow: 1, minWidth: 280 },
}));
