import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: "row", gap: space.lg },
  alone: { gap: 0 },
  list: { flex: 1, minWidth: 0 },
  editor: { width: "50%", maxWidth: 440 },
});
