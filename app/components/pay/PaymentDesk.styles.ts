import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: space.lg, minHeight: 0 },
  side: { flex: 7, minWidth: 300 },
  sideContent: { gap: space.lg },
  slim: { paddingVertical: space.sm },
  main: { flex: 11 },
  fill: { flexGrow: 1 },
  phone: { flex: 1 },
  phoneContent: { flexGrow: 1, gap: space.sm },
  phonePad: { flexGrow: 1, gap: space.sm, padding: space.md },
});
