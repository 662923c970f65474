import { Platform } from "react-native";
import { centred, outlined } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";
import { radius } from "@/theme/tokens";

export const useStyles = themedStyles((colors) => ({
  // Without this, a browser takes the finger for scrolling.
  grip: { flex: 1, ...Platform.select({ web: { touchAction: "none" } }) },
  table: { ...outlined(colors), ...centred, flex: 1, paddingHorizontal: 2 },
  round: { borderRadius: radius.round },
  chosen: { borderWidth: 2, borderColor: colors.accentText, backgroundColor: colors.accentTint },
  lifted: { boxShadow: "0 6px 16px rgba(0,0,0,0.2)" },
}));
