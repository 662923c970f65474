import { centred, outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  columns: { flex: 1, flexDirection: "row", gap: space.md },
  column: { ...outlined(colors), flex: 1, minWidth: 0, padding: 14, gap: space.sm, cursor: "auto" },
  heading: { ...row, justifyContent: "space-between", gap: space.sm, minHeight: 28 },
  list: { flex: 1 },
  adder: {
    ...centred,
    width: 92,
    paddingHorizontal: space.md,
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.hairline,
  },
}));
