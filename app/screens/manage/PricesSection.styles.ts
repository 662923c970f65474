import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  panes: { alignItems: "stretch" },
  pane: { flex: 1, minWidth: 0 },
});
