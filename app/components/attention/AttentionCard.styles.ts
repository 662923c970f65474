import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  contents: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.recessed,
  },
  filling: { flexGrow: 1 },
  actions: { justifyContent: "flex-end" },
}));
