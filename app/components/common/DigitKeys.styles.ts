import { centred } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  pad: { flexGrow: 1, gap: space.sm },
  row: { flexGrow: 1, flexDirection: "row", gap: space.sm, minHeight: 52 },
  blank: { flex: 1 },
  key: { ...centred, flex: 1, borderRadius: radius.control, backgroundColor: colors.recessed },
  pressed: { backgroundColor: colors.hairline },
  digit: { fontWeight: "600" },
}));
