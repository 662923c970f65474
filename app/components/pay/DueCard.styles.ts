import { row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  snug: { paddingVertical: space.sm, gap: space.xs },
  inLine: { ...row, flexWrap: "wrap", justifyContent: "space-between" },
  undo: { marginVertical: -space.xs },
  sums: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
