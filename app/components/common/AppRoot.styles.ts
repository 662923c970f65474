import { themedStyles } from "@/theme/themedStyles";

export const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.page },
}));
