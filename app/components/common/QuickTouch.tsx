import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Touch } from "./Touch";

export interface QuickTouchProps {
  "aria-label": string;
  onPress: () => void;
  onLongPress?: () => void;
  style: StyleProp<ViewStyle>;
  pressedStyle: { backgroundColor?: string; borderColor?: string; boxShadow?: string };
  children: ReactNode;
}

/** For buttons that come by the dozen and are tapped at speed. On a phone, `Touch` is quick enough. */
export function QuickTouch(props: QuickTouchProps): ReactElement {
  return <Touch {...props} />;
}
