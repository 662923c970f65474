import { centred, outlined, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space, TARGET } from "@/theme/tokens";
import { unlayered } from "@/theme/unlayered";

export const useStyles = themedStyles((colors) => ({
  tablet: { flex: 1, flexDirection: "row", gap: space.md },
  phone: { flex: 1, gap: space.sm },
  items: { flex: 1, minWidth: 0 },
  heading: { ...row, gap: space.sm, minHeight: 32 },
  phoneHeading: {
    borderWidth: 0,
    backgroundColor: "transparent",
    paddingHorizontal: 0,
    minHeight: 62,
  },
  guests: { flexGrow: 0, width: 360 },
  guestRows: { gap: space.xs },
  guestRow: { minHeight: 60, paddingVertical: 6 },
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: space.md,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
  coverPressed: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  invitation: {
    ...unlayered,
    ...outlined(colors, radius.control),
    ...centred,
    width: 184,
    minHeight: 48,
  },
  invitationLabel: { fontSize: 14, fontWeight: "600" },
  strip: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: {
    ...outlined(colors, radius.control),
    ...centred,
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: 48,
  },
}));
