import { centred, outlined } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space, TARGET } from "@/theme/tokens";
import { unlayered } from "@/theme/unlayered";

export const useStyles = themedStyles((colors) => ({
  chip: {
    ...unlayered,
    ...outlined(colors, radius.round),
    ...centred,
    flexDirection: "row",
    gap: 6,
    minHeight: TARGET,
    maxWidth: 320,
    paddingHorizontal: space.lg,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  grow: { flex: 1, paddingHorizontal: space.xs },
  label: { fontSize: 14, fontWeight: "600", flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: "row", gap: space.sm },
  wrapped: { flexWrap: "wrap" },
}));
