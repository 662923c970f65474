import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: space.lg, minHeight: 0 },
  side: { flexGrow: 7, flexBasis: 0, minWidth: 300 },
  sideContent: { gap: space.lg },
  slim: { paddingVertical: space.md },
  keepOpen: { flexGrow: 8, minWidth: 190 },
  main: { flexGrow: 11, flexBasis: 0 },
  fill: { flexGrow: 1 },
  // On a tall screen the keys stop growing, so the button stays near the figures.
  pad: { flexGrow: 1, maxHeight: 760 },
  phone: { flex: 1, gap: space.sm, minHeight: 0 },
  phoneContent: { flexGrow: 1, gap: space.sm },
  phonePad: { flexGrow: 1, gap: space.sm, padding: space.sm },
});
