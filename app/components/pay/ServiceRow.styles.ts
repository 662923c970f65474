import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  // The button's words, not its padding, line up with the figures above.
  row: { marginRight: -space.md, marginVertical: -space.sm },
});
