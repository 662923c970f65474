import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  tile: { cursor: "pointer", userSelect: "none" },
});
