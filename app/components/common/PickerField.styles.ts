import { Platform } from "react-native";
import { inputBox } from "@/theme/mixins";
import { themedStyles } from "@/theme/themedStyles";

export const useStyles = themedStyles((colors) => ({
  menu: {
    ...inputBox(colors),
    ...Platform.select({ web: { appearance: "none", paddingRight: 36 } }),
  },
  wheel: { color: colors.text },
}));
