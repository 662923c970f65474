import { themedStyles } from "@/theme/themedStyles";
import { unlayered } from "@/theme/unlayered";

export const STRIPE_WIDTH = 5;

export const useStyles = themedStyles((colors) => ({
  tile: { ...unlayered },
  pressed: { backgroundColor: colors.accentTint, borderColor: colors.accentText },
  clipped: { overflow: "hidden" },
  stripe: { position: "absolute", left: 0, top: 0, bottom: 0, width: STRIPE_WIDTH },
}));
