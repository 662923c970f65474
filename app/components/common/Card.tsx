import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { AppText } from "./AppText";
import { useStyles } from "./Card.styles";

interface CardProps extends ViewProps {
  title?: string;
  /** No padding: for rows that run to the edges. */
  flush?: boolean;
}

export function Card({ title, flush, style, children, ...view }: CardProps): ReactElement {
  const styles = useStyles();
  const { phone } = useLayout();
  return (
    <View
      {...view}
      style={[styles.card, flush ? styles.flush : [styles.padded, phone && styles.snug], style]}
    >
      {title !== undefined && (
        <AppText variant="caption" role="heading" aria-level={2} style={flush && styles.flushTitle}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
