import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  level: { alignItems: "stretch" },
  headline: { flexGrow: 1, flexBasis: 150, gap: space.xs },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  dates: { flexGrow: 1, flexBasis: 300, maxWidth: 360 },
  filters: { alignItems: "flex-end" },
  presets: { flexGrow: 1, flexShrink: 1 },
});
