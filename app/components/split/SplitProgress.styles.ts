import { outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  card: { ...outlined(colors), ...row, gap: space.lg, height: 50, paddingHorizontal: space.lg },
  track: {
    flex: 1,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.recessed,
    overflow: "hidden",
  },
  paid: { height: "100%", borderRadius: radius.round, backgroundColor: colors.good },
}));
