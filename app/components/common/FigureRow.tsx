import type { Pence } from "@tillhouse/core/money/rounding";
import type { ReactElement } from "react";
import { Amount } from "./Amount";
import { AppText, type AppTextProps } from "./AppText";
import { Row } from "./Flex";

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
