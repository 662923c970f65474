import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  board: { flex: 1, marginHorizontal: -6 },
});
