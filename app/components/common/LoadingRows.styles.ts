import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  rows: { padding: space.lg, gap: space.xl },
  row: { gap: space.sm },
  bar: { height: 12, borderRadius: radius.round, backgroundColor: colors.hairline, opacity: 0.6 },
  long: { width: "55%" },
  short: { width: "30%" },
}));
