import { centred, outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  banner: {
    ...row,
    ...centred,
    gap: space.sm,
    minHeight: 36,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.warning,
  },
  message: { flexShrink: 1, fontSize: 14, color: colors.onWarning },
  slow: {
    ...outlined(colors, radius.round),
    position: "absolute",
    zIndex: 1,
    alignSelf: "center",
    pointerEvents: "none",
    top: space.xs,
    padding: space.xs,
  },
}));
