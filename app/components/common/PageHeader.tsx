import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { ActionButton } from "./ActionButton";
import { GlyphButton } from "./GlyphButton";
import { styles } from "./PageHeader.styles";
import { Titles } from "./Titles";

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
        <Titles title={title} subtitle={subtitle} variant="title" style={styles.titles} />
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
