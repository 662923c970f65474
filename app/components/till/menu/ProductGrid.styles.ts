import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";
import { unlayered } from "@/theme/unlayered";

const GAP = 10;

export const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, flexGrow: 1 },
  row: { ...unlayered, flexDirection: "row", gap: GAP, paddingBottom: GAP },
  blank: { ...unlayered, flex: 1 },
});
