import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import type { InkTone, typeScale } from "@/theme/tokens";
import { useStyles } from "./AppText.styles";

export type TextVariant = keyof typeof typeScale;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: InkTone;
  align?: "left" | "center" | "right";
  /** Figures of one width, so that columns line up. */
  tabular?: boolean;
  grow?: boolean;
}

export function AppText({
  variant = "body",
  tone,
  align,
  tabular,
  grow,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        styles[tone ?? (variant === "caption" ? "muted" : "text")],
        align && styles[align],
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
    />
  );
}
