import { row, tints } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space, TARGET } from "@/theme/tokens";

const LABEL_WIDTH = 104;
const INSET = 3;

export const useStyles = themedStyles((colors) => ({
  card: { flex: 1 },
  row: { ...row, alignItems: "stretch", borderBottomWidth: 1, borderColor: colors.hairline },
  heading: { backgroundColor: colors.card },
  label: { ...row, width: LABEL_WIDTH, gap: space.sm, paddingHorizontal: space.md },
  lane: { flex: 1, flexDirection: "row", minHeight: TARGET + 2 * INSET },
  hours: { flex: 1, flexDirection: "row" },
  hour: { flex: 1, minWidth: 0, borderLeftWidth: 1, borderColor: colors.hairline },
  hourName: { paddingVertical: space.sm, paddingLeft: 6 },
  pressed: { backgroundColor: colors.accentTint },
  bar: {
    position: "absolute",
    top: INSET,
    bottom: INSET,
    minWidth: space.lg,
    justifyContent: "center",
    overflow: "hidden",
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  neutral: { ...tints(colors).neutral, borderColor: colors.hairline },
  accent: { ...tints(colors).accent, borderColor: colors.accentText },
  good: { ...tints(colors).good, borderColor: colors.good },
  warning: { ...tints(colors).warning, borderColor: colors.warning, borderStyle: "dashed" },
  bad: tints(colors).bad,
  now: {
    position: "absolute",
    top: 0,
    bottom: -1,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.bad,
    pointerEvents: "none",
  },
  nowDot: {
    position: "absolute",
    bottom: -1,
    width: 8,
    height: 8,
    marginLeft: -4,
    borderRadius: radius.round,
    backgroundColor: colors.bad,
  },
}));
