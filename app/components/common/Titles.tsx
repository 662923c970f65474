import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { AppText, type TextVariant } from "./AppText";

interface TitlesProps {
  title: string;
  subtitle?: ReactNode;
  variant: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** A heading over a muted line. A page's `title` is its first level, and anything else its second. */
export function Titles({ title, subtitle, variant, style }: TitlesProps): ReactElement {
  return (
    <View style={style}>
      <AppText
        variant={variant}
        role="heading"
        aria-level={variant === "title" ? 1 : 2}
        numberOfLines={2}
      >
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="small" tone="muted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
