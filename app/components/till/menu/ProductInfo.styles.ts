import { centred, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  allergen: {
    ...row,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  contained: { backgroundColor: colors.warningTint, borderColor: colors.warning },
  unknown: { borderStyle: "dashed" },
  step: {
    ...centred,
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
}));
