import { space } from "@/theme/tokens";
import { themedStyles } from "@/theme/themedStyles";

export const useStyles = themedStyles((colors) => ({
  list: { flex: 1 },
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
  figures: { minWidth: 76 },
}));
