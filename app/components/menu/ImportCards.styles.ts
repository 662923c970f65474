import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: "30%", minWidth: 140 },
  more: { alignSelf: "flex-start" },
});
