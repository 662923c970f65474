import { Appearance } from "react-native";
import type { Scheme } from "./tokens";

/** Makes the platform's own controls (keyboard, pickers) match; `null` follows the device. */
export function applySystemScheme(scheme: Scheme | null): void {
  Appearance.setColorScheme(scheme ?? "unspecified");
}
