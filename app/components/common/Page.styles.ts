import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  tablet: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.xl, paddingVertical: 20 },
  phone: { flexGrow: 1, gap: space.md, padding: space.lg },
});
