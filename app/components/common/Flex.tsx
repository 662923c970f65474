import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import type { space } from "@/theme/tokens";
import { styles } from "./Flex.styles";

interface FlexProps extends ViewProps {
  /** A step of the spacing scale, by name or value; 8 unless given. */
  gap?: keyof typeof space | "none" | number;
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
  grow?: boolean;
}

export function Column({
  gap = "sm",
  wrap,
  spread,
  grow,
  style,
  ...view
}: FlexProps): ReactElement {
  return (
    <View
      {...view}
      style={[
        typeof gap === "number" ? { gap } : styles[gap],
        wrap && styles.wrap,
        spread && styles.spread,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ top, style, ...flex }: FlexProps & { top?: boolean }): ReactElement {
  return <Column {...flex} style={[styles.row, top && styles.top, style]} />;
}
