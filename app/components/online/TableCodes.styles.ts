import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  code: { width: 150 },
});
