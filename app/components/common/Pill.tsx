import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { inkOf, type StatusTone } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Glyph, type GlyphName } from "./Glyph";
import { useStyles } from "./Pill.styles";

export interface PillProps {
  label: string;
  tone?: StatusTone;
  icon?: GlyphName;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = "neutral", icon, large, style }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[tone], large && styles.large, style]}>
      {icon && <Glyph name={icon} size={13} tone={inkOf(tone)} />}
      <AppText variant="label" tone={inkOf(tone)} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
