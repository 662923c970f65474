import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  time: { width: 75, paddingHorizontal: 0, justifyContent: "center" },
});
