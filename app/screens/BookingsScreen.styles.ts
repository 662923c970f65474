import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  search: { width: 260 },
  views: { width: 320 },
});
