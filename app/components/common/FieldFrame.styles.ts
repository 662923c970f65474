import { inputBox, row } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space, TARGET } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  frame: { gap: 6 },
  grow: { flex: 1, minWidth: 0 },
  input: inputBox(colors),
  invalid: { borderColor: colors.badText },
  multiline: { minHeight: 96, paddingVertical: 10, textAlignVertical: "top" },
  adorned: { justifyContent: "center" },
  prefix: { position: "absolute", left: space.md, pointerEvents: "none" },
  suffix: { position: "absolute", right: space.md, pointerEvents: "none" },
  opener: { ...row, gap: space.sm },
  switchRow: { ...row, gap: space.md, minHeight: TARGET },
  switchLabel: { flex: 1, minHeight: TARGET, justifyContent: "center" },
}));
