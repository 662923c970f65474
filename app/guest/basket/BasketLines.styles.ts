import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  line: {
    gap: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  flushRight: { paddingHorizontal: 0 },
}));
