import type { ViewStyle } from "react-native";

/** For a view with nothing positioned against it. Only a browser has layers to save. */
export const unlayered: Pick<ViewStyle, "position" | "zIndex"> = {};
