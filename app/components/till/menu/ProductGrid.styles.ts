import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

const GAP = 10;

export const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, flexGrow: 1 },
  row: { flexDirection: "row", gap: GAP, paddingBottom: GAP },
  blank: { flex: 1 },
});
