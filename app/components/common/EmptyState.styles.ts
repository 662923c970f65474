import { centred } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  empty: { ...centred, flexGrow: 1, gap: space.sm, padding: space.xl },
  badge: {
    ...centred,
    width: 56,
    height: 56,
    marginBottom: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.accentTint,
  },
  message: { maxWidth: 380 },
  actions: {
    ...centred,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    marginTop: space.sm,
    maxWidth: "100%",
  },
}));
