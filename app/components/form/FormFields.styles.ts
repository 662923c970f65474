import { StyleSheet } from "react-native";
import { space, TARGET } from "@/theme/tokens";

export const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, rowGap: 14 },
  whole: { width: "100%" },
  half: { flexGrow: 1, flexBasis: "40%", minWidth: 0 },
  /** Seven days fit on one line of a side panel. */
  chip: { minWidth: TARGET + 4, paddingHorizontal: 10 },
  heading: { marginTop: space.sm },
  /** Drops a button past the label, level with the input. */
  besideInput: { marginTop: 24 },
});
