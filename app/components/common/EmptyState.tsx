import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { useStyles } from "./EmptyState.styles";
import { Glyph, type GlyphName } from "./Glyph";

export interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Glyph name={icon} size={28} tone="accent" />
      </View>
      <AppText variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </AppText>
      {!!message && (
        <AppText tone="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
