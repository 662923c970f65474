import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

/** Widths that do not follow the labels, so a button stays under the same finger all night. */
export const styles = StyleSheet.create({
  even: { flex: 1, paddingHorizontal: space.xs },
  wider: { flex: 1.5, paddingHorizontal: space.xs },
});
