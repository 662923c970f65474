import { outlined } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  card: outlined(colors),
  padded: { padding: 20, gap: space.md },
  snug: { padding: space.lg },
  flush: { overflow: "hidden" },
  flushTitle: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
}));
