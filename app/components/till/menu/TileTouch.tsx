import type { ReactElement } from "react";
import { View } from "react-native";
import type { QuickTouchProps } from "@/components/common/QuickTouch";
import { Touch } from "@/components/common/Touch";
import { useStyles } from "./TileTouch.styles";

export interface TileTouchProps extends Omit<QuickTouchProps, "pressedStyle"> {
  /** The colour down its left edge. */
  stripe: string;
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
