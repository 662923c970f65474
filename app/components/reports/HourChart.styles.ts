import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  chart: { flexGrow: 1, gap: space.sm },
  column: { flexGrow: 1, minWidth: 48, maxWidth: 96, gap: space.xs },
  label: { fontSize: 11, fontWeight: "600", textAlign: "center" },
  track: {
    height: 160,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: 6,
    backgroundColor: colors.recessed,
  },
  bar: { borderRadius: 6, backgroundColor: colors.accent, opacity: 0.55 },
  peak: { opacity: 1 },
}));
