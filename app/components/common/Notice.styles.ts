import { row, tints } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  ...tints(colors),
  notice: { ...row, gap: space.sm, padding: space.md, borderRadius: radius.control },
}));
