import { centred, outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  panel: { ...outlined(colors), overflow: "hidden" },
  besideList: { flexShrink: 1 },
  header: {
    ...row,
    gap: space.md,
    minHeight: 64,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  badge: {
    ...centred,
    width: 40,
    height: 40,
    borderRadius: 10,
    backgroundColor: colors.accentTint,
  },
  titles: { flex: 1, minWidth: 0 },
  scroller: { flexGrow: 0, flexShrink: 1 },
  body: { gap: space.lg, padding: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  buttons: { justifyContent: "flex-end" },
}));
