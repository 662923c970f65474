import { inputBox } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { space, TARGET } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  box: { justifyContent: "center", minHeight: TARGET },
  grow: { flex: 1, minWidth: 0 },
  input: { ...inputBox(colors), flexGrow: 1, backgroundColor: colors.card, paddingLeft: 38 },
  withClear: { paddingRight: TARGET },
  glyph: { position: "absolute", left: space.md, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
}));
