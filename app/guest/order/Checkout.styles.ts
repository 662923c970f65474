import { outlined } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  panel: {
    ...outlined(colors, radius.sheet),
    width: 380,
    margin: space.lg,
    marginLeft: 0,
    overflow: "hidden",
  },
  heading: { padding: space.lg, borderBottomWidth: 1, borderColor: colors.hairline },
  form: { gap: space.md, padding: space.lg },
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
