import { LIMITS } from "@tillhouse/core/limits";
import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { GlyphButton } from "./GlyphButton";
import { styles } from "./Stepper.styles";

interface StepperProps {
  /** Names the buttons: "Guests" gives "Guests: fewer" and "Guests: more". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({ label, value, onChange, min = 0, max }: StepperProps): ReactElement {
  return (
    <Row role="group" aria-label={label}>
      <GlyphButton
        icon="remove"
        label={`${label}: fewer`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" align="center" tabular aria-live="polite" style={styles.count}>
        {value}
      </AppText>
      <GlyphButton
        icon="add"
        label={`${label}: more`}
        disabled={value >= (max ?? LIMITS.lineQty)}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
