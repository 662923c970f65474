import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
}));
