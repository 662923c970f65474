import { outlined } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  list: { ...outlined(colors, radius.control), flex: 1 },
}));
