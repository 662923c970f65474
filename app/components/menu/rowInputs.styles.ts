import { radius, space } from "@/theme/tokens";
import { themedStyles } from "@/theme/themedStyles";

/** For a field that holds a list of small forms, such as a group's options. */
export const useStyles = themedStyles((colors) => ({
  box: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.recessed,
  },
  figure: { width: 112 },
  add: { alignSelf: "flex-start" },
}));
