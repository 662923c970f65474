import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  date: { flexGrow: 1, flexShrink: 1, width: 160 },
});
