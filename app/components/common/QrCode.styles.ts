import { StyleSheet } from "react-native";
import { centred } from "@/theme/mixins";
import { palettes, radius } from "@/theme/tokens";

/** Scanners need a clear margin. */
export const QUIET_ZONE = 16;

export const styles = StyleSheet.create({
  // White in the dark scheme too: many scanners cannot read an inverted code.
  plate: {
    ...centred,
    alignSelf: "center",
    borderRadius: radius.control,
    backgroundColor: palettes.light.card,
  },
  fallback: { color: palettes.light.text },
});
