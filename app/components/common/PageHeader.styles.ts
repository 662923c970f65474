import { StyleSheet } from "react-native";
import { row } from "@/theme/mixins";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  header: { ...row, flexWrap: "wrap", columnGap: space.md, rowGap: space.sm },
  lead: { ...row, gap: space.lg, flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  phoneLead: { gap: space.md },
  titles: { flex: 1, minWidth: 0 },
  actions: { ...row, flexWrap: "wrap", gap: space.sm, maxWidth: "100%" },
});
