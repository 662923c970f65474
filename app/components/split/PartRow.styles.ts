import { outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";
import { unlayered } from "@/theme/unlayered";

export const useStyles = themedStyles((colors) => ({
  row: {
    ...unlayered,
    ...outlined(colors),
    ...row,
    gap: space.sm,
    minHeight: 70,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  card: { ...outlined(colors), padding: space.lg, gap: space.md },
  words: { ...unlayered, flex: 1, minWidth: 0, alignItems: "flex-start" },
  amount: { fontSize: 20, lineHeight: 26 },
}));
