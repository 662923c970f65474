import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: 560, alignSelf: "center" },
});
