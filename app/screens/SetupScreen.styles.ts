import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: space.xxl },
  stacked: { gap: space.xl },
  venue: { flex: 4 },
  owner: { flex: 3 },
});
