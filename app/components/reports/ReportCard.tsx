import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";

interface ReportCardProps {
  title: string;
  /** A button beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function ReportCard({ title, action, children }: ReportCardProps): ReactElement {
  return (
    <Card role="region" aria-label={title}>
      <Row>
        <AppText variant="heading" role="heading" aria-level={2} grow>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Card>
  );
}
