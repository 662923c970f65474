import { centred, tints } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  ...tints(colors),
  card: { alignItems: "center", gap: space.sm, paddingVertical: space.xl },
  badge: { ...centred, width: 64, height: 64, borderRadius: radius.round },
}));
