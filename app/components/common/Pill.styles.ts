import { row, tints } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";
import { unlayered } from "@/theme/unlayered";

export const useStyles = themedStyles((colors) => ({
  ...tints(colors),
  pill: {
    ...unlayered,
    ...row,
    gap: space.xs,
    flexShrink: 1,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  large: { paddingHorizontal: space.md, paddingVertical: space.sm },
  label: { fontSize: 12, lineHeight: 16, flexShrink: 1 },
}));
