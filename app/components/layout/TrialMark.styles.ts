import { themedStyles } from "@/theme/themedStyles";

export const useStyles = themedStyles((colors) => ({
  strip: { paddingVertical: 2, backgroundColor: colors.warningTint },
}));
