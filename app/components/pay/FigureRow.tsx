import type { Pence } from "@tillhouse/core/money/rounding";
import type { ReactElement } from "react";
import { Amount } from "@/components/common/Amount";
import { AppText, type AppTextProps } from "@/components/common/AppText";
import { Row } from "@/components/common/Flex";

interface FigureRowProps extends Pick<AppTextProps, "variant" | "tone"> {
  label: string;
  value: Pence;
}

export function FigureRow({ label, value, ...text }: FigureRowProps): ReactElement {
  return (
    <Row>
      <AppText {...text} grow>
        {label}
      </AppText>
      <Amount {...text} value={value} />
    </Row>
  );
}
