import { row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  till: { flex: 1, flexDirection: "row" },
  menu: { flex: 1, minWidth: 0 },
  tools: { ...row, gap: space.sm, padding: space.lg, paddingBottom: space.md },
  promotion: { maxWidth: 260 },
  promotionRow: {
    alignSelf: "flex-start",
    flexShrink: 0,
    maxWidth: "90%",
    marginLeft: space.lg,
    marginBottom: space.md,
  },
  grid: { flex: 1, marginTop: space.xs },
  order: { borderLeftWidth: 1, borderColor: colors.hairline },
}));
