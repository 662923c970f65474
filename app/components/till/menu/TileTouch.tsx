import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Touch } from "@/components/common/Touch";
import { useStyles } from "./TileTouch.styles";

export interface TileTouchProps {
  "aria-label": string;
  onPress: () => void;
  onLongPress: () => void;
  style: StyleProp<ViewStyle>;
  /** The colour down its left edge. */
  stripe: string;
  children: ReactNode;
}

const ACTIONS = [{ name: "longpress", label: "Product information" }];

export function TileTouch({ stripe, style, children, ...touch }: TileTouchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      {...touch}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={touch.onLongPress}
      pressedStyle={styles.pressed}
      style={[style, styles.clipped]}
    >
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      {children}
    </Touch>
  );
}
