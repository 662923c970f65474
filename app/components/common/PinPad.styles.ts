import { centred } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  pad: { gap: space.sm },
  dots: { ...centred, flexDirection: "row", gap: space.lg, height: 28 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  filled: { backgroundColor: colors.accentText, borderColor: colors.accentText },
  message: { minHeight: 20 },
}));
