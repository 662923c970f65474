import { centred, outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  stage: { ...centred, flex: 1, padding: space.xl },
  phoneStage: { flex: 1, justifyContent: "flex-end" },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim, cursor: "auto" },
  panel: { ...outlined(colors, radius.sheet), zIndex: 1, width: "100%", flexShrink: 1 },
  dialog: { maxWidth: 480, boxShadow: "0 16px 48px rgba(0,0,0,0.24)" },
  wide: { maxWidth: 760 },
  bottomSheet: { borderWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  tall: { flexGrow: 1 },
  header: {
    ...row,
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  titles: { flex: 1, minWidth: 96, paddingVertical: space.xs },
  scroller: { flexGrow: 0, flexShrink: 1 },
  body: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  fixedBody: { flexGrow: 1, flexShrink: 1 },
  footer: {
    ...row,
    justifyContent: "flex-end",
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.xs,
  },
}));
