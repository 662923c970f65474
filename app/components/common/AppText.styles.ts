import { themedStyles } from "@/theme/themedStyles";
import { fontFamily, INK, typeScale } from "@/theme/tokens";
import { unlayered } from "@/theme/unlayered";

export const useStyles = themedStyles((colors) => ({
  base: { ...unlayered, fontFamily },
  ...typeScale,
  text: { color: colors[INK.text] },
  muted: { color: colors[INK.muted] },
  accent: { color: colors[INK.accent] },
  good: { color: colors[INK.good] },
  warning: { color: colors[INK.warning] },
  bad: { color: colors[INK.bad] },
  onAccent: { color: colors[INK.onAccent] },
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  tabular: { fontVariant: ["tabular-nums"] },
  grow: { flex: 1, minWidth: 0 },
}));
