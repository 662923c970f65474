import type { PressableProps } from "react-native";

/** A long press, which a screen reader offers by name. */
export const secondaryPress = (
  label: string,
  onPress: () => void,
): Pick<PressableProps, "onLongPress" | "accessibilityActions" | "onAccessibilityAction"> => ({
  onLongPress: onPress,
  accessibilityActions: [{ name: "longpress", label }],
  onAccessibilityAction: onPress,
});
