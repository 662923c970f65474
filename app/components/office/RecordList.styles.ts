import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  card: { flex: 1 },
  search: { width: 240, minHeight: 48 },
  more: { alignSelf: "center", margin: space.md },
});
