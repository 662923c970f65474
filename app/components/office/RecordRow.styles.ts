import { row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  row: { ...row, borderBottomWidth: 1, borderColor: colors.hairline },
  selected: { backgroundColor: colors.accentTint },
  main: { flex: 1, minHeight: 62 },
  pills: { justifyContent: "flex-end", maxWidth: "45%" },
  buttons: { paddingRight: space.sm },
}));
