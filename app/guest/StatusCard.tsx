import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Glyph, type GlyphName } from "@/components/common/Glyph";
import { inkOf, type StatusTone } from "@/theme/tokens";
import { useStyles } from "./StatusCard.styles";

export interface StatusCardProps {
  icon: GlyphName;
  tone: StatusTone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Where an order or a booking stands. */
export function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card role="status" style={styles.card}>
      <View style={[styles.badge, styles[tone]]}>
        <Glyph name={icon} size={32} tone={inkOf(tone)} />
      </View>
      <AppText variant="total" role="heading" aria-level={2} align="center">
        {title}
      </AppText>
      <AppText tone="muted" align="center">
        {message}
      </AppText>
      {children}
    </Card>
  );
}
