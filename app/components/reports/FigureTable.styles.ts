import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", gap: space.sm, paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  cell: { fontSize: 14 },
  moment: { flex: 3, minWidth: 88 },
  words: { flex: 3 },
  figure: { flex: 2, textAlign: "right" },
}));
