import { centred } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  rail: {
    width: 84,
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  railContent: { flexGrow: 1, alignItems: "center", gap: space.lg, paddingVertical: 14 },
  railList: { gap: 6 },
  railFoot: { marginTop: "auto", alignItems: "center" },
  bottom: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
  bottomList: { flexDirection: "row" },
  item: { ...centred, gap: 2, minHeight: 60, borderRadius: radius.control },
  railItem: { width: 68 },
  bottomItem: { flex: 1, outlineOffset: -2 },
  count: { position: "absolute", top: 2, left: "56%" },
  lit: { backgroundColor: colors.accentTint },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "500", maxWidth: "100%" },
  litLabel: { fontWeight: "700" },
}));
