import { StyleSheet } from "react-native";
import { row } from "@/theme/mixins";
import { radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  bar: { ...row, flexShrink: 0 },
  chips: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
  wrapped: { flexWrap: "wrap", flex: 1 },
  chip: { maxWidth: 220 },
  all: {
    marginLeft: space.sm,
    marginRight: space.lg,
    borderRadius: radius.round,
    paddingHorizontal: 0,
  },
});
