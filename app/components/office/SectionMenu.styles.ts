import { row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space, TARGET } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  sidebar: {
    width: 212,
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  content: { gap: space.md, paddingHorizontal: space.sm, paddingBottom: space.lg },
  venue: {
    marginHorizontal: space.md,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  heading: { paddingHorizontal: space.md, paddingBottom: space.xs },
  item: {
    ...row,
    gap: 10,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.accentTint },
  bar: {
    position: "absolute",
    left: 0,
    width: 3,
    height: 16,
    borderRadius: 2,
    backgroundColor: colors.accentText,
  },
  label: { fontSize: 14 },
}));
