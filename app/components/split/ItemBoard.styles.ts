import { outlined } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  board: { flex: 1, gap: space.md },
  // Held above the finger, which would otherwise hide it.
  ghost: {
    ...outlined(colors, radius.control),
    position: "absolute",
    top: -56,
    left: -40,
    maxWidth: 260,
    padding: space.md,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
    boxShadow: "0 6px 18px rgba(0,0,0,0.3)",
    pointerEvents: "none",
  },
}));
