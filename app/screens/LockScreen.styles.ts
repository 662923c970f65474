import { StyleSheet } from "react-native";
import { centred } from "@/theme/mixins";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  page: centred,
  column: { width: "100%", maxWidth: 380, gap: space.lg },
  heading: { alignItems: "center", gap: space.sm },
  keys: { height: 312 },
});
