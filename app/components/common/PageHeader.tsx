import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { GlyphButton } from "./GlyphButton";
import { styles } from "./PageHeader.styles";

export interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  /** Actions, on the right; they drop below the title when there is no room. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, onBack, children }: PageHeaderProps): ReactElement {
  const { phone } = useLayout();
  return (
    <View style={styles.header}>
      <View style={[styles.lead, phone && styles.phoneLead]}>
        {onBack &&
          (phone ? (
            <GlyphButton icon="chevron-back" label="Back" onPress={onBack} />
          ) : (
            <ActionButton icon="chevron-back" label="Back" size="medium" onPress={onBack} />
          ))}
        <View style={styles.titles}>
          <AppText variant="title" role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="small" tone="muted">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
