import { themedStyles } from "@/theme/themedStyles";

export const useTargetStyles = themedStyles((colors) => ({
  /** Something picked can go here. */
  inviting: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.accent },
  /** Something is being dragged over it. */
  hovered: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
