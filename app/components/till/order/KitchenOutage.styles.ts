import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
  order: { flex: 1, maxHeight: 108 },
}));
