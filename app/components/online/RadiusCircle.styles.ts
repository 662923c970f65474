import { centred } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  box: { ...centred, pointerEvents: "none" },
  circle: {
    ...centred,
    borderRadius: 9999,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  spoke: {
    position: "absolute",
    left: "50%",
    right: 0,
    bottom: "50%",
    borderBottomWidth: 1,
    borderColor: colors.accentText,
  },
  centre: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accentText },
}));
