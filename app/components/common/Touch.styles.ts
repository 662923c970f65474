import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  base: { userSelect: "none" },
  clickable: { cursor: "pointer" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
