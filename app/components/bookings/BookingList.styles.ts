import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  card: { flex: 1 },
  time: { width: 48 },
  pills: { alignItems: "flex-end", justifyContent: "flex-end" },
});
