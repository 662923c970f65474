import { StyleSheet } from "react-native";
import { row } from "@/theme/mixins";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  row,
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
  grow: { flex: 1, minWidth: 0 },
  none: { gap: 0 },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});
