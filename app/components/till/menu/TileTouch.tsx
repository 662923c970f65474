import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Touch } from "@/components/common/Touch";

export interface TileTouchProps {
  "aria-label": string;
  onPress: () => void;
  onLongPress: () => void;
  style: StyleProp<ViewStyle>;
  pressedStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIONS = [{ name: "longpress", label: "Product information" }];

export function TileTouch(props: TileTouchProps): ReactElement {
  return (
    <Touch {...props} accessibilityActions={ACTIONS} onAccessibilityAction={props.onLongPress} />
  );
}
