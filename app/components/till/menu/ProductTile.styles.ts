import { centred, outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, minWidth: 0 },
  tile: {
    ...outlined(colors),
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 2,
    paddingTop: 11,
    paddingBottom: 9,
    paddingLeft: space.lg,
    paddingRight: 10,
    overflow: "hidden",
  },
  tall: { minHeight: 104 },
  short: { minHeight: 84 },
  pressed: { backgroundColor: colors.accentTint, borderColor: colors.accentText },
  dimmed: { backgroundColor: "transparent", borderStyle: "dashed" },
  stripe: { position: "absolute", left: 0, top: 0, bottom: 0, width: 5 },
  faded: { opacity: 0.3 },
  name: { lineHeight: 19, paddingRight: space.xs },
  foot: { ...row, flexWrap: "wrap", justifyContent: "space-between", gap: 2, minHeight: 22 },
  price: { fontSize: 14 },
  was: { fontWeight: "400", textDecorationLine: "line-through" },
  pill: { paddingHorizontal: 7 },
  soldOut: { backgroundColor: colors.card },
  count: {
    ...centred,
    position: "absolute",
    top: -6,
    right: -5,
    minWidth: 28,
    height: 28,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
}));
