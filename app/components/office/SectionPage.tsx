import { use, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Page } from "@/components/common/Page";
import { PageHeader } from "@/components/common/PageHeader";
import { styles } from "./SectionPage.styles";
import { SectionBackContext } from "./sections";

export interface SectionPageProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** `cards` scrolls in a column of readable width, `wide` at full width; `fill` does not scroll. */
  layout?: "cards" | "wide" | "fill";
  children: ReactNode;
}

export function SectionPage({
  title,
  subtitle,
  actions,
  layout = "cards",
  children,
}: SectionPageProps): ReactElement {
  return (
    <Page scroll={layout !== "fill"}>
      <PageHeader title={title} subtitle={subtitle} onBack={use(SectionBackContext)}>
        {actions}
      </PageHeader>
      {layout === "cards" ? <View style={styles.cards}>{children}</View> : children}
    </Page>
  );
}
