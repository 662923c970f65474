import { centred } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space, TARGET } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 1 },
  grid: { flex: 1, minWidth: 720 },
  row: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.hairline },
  shaded: { backgroundColor: colors.recessed },
  name: { width: 112, justifyContent: "center", padding: space.sm, paddingLeft: space.md },
  cell: {
    flex: 1,
    minWidth: 0,
    gap: space.xs,
    padding: space.xs,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  words: { ...centred, paddingVertical: space.sm },
  shift: {
    ...centred,
    minHeight: TARGET,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  clash: { backgroundColor: colors.badTint },
  empty: { ...centred, flex: 1, minHeight: TARGET },
}));
