import { outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  row: {
    ...outlined(colors),
    ...row,
    gap: space.sm,
    minHeight: 70,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  card: { ...outlined(colors), padding: space.lg, gap: space.md },
  words: { flex: 1, minWidth: 0, alignItems: "flex-start" },
  amount: { fontSize: 20, lineHeight: 26 },
}));
