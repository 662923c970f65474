import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  steps: { alignSelf: "stretch", marginTop: space.md },
  step: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.recessed },
  passed: { backgroundColor: colors.accent },
  done: { backgroundColor: colors.good },
  total: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
