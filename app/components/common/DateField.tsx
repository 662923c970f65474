import type { CalendarDate } from "@tillhouse/core/time/venueTime";
import type { ReactElement } from "react";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { MomentInput } from "./MomentInput";

/** The value is empty while no date is chosen. */
export function DateField({ value, onChange, ...labels }: FieldProps<CalendarDate>): ReactElement {
  return (
    <FieldFrame {...labels}>
      <MomentInput
        mode="date"
        label={labels.label}
        value={value}
        invalid={!!labels.error}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
