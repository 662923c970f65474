import { StyleSheet } from "react-native";
import { row } from "@/theme/mixins";
import { radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  bar: { ...row, flexShrink: 0 },
  chips: { flexDirection: "row", gap: 6, paddingHorizontal: space.lg },
  rows: { gap: 6 },
  justified: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  chip: { maxWidth: 220 },
  all: {
    marginLeft: space.sm,
    marginRight: space.lg,
    borderRadius: radius.round,
    paddingHorizontal: 0,
  },
});
