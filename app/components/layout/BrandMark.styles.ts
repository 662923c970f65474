import { centred } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";

export const useStyles = themedStyles((colors) => ({
  mark: { ...centred, width: 40, height: 40, borderRadius: 11, backgroundColor: colors.accent },
}));
