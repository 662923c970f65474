import { StyleSheet } from "react-native";
import { radius } from "@/theme/tokens";

export const styles = StyleSheet.create({
  time: { width: 140 },
  summary: { alignItems: "flex-end" },
  count: { paddingBottom: 12 },
  table: { flex: 1 },
  round: { borderRadius: radius.round },
});
