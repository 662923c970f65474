import { StyleSheet } from "react-native";
import { palettes, radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  // Scanners need a clear margin, and many cannot read an inverted code, so it is always white.
  plate: {
    alignSelf: "center",
    padding: space.lg,
    borderRadius: radius.control,
    backgroundColor: palettes.light.card,
  },
});
