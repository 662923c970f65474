import type { TimeOfDay } from "@tillhouse/core/time/venueTime";
import type { ReactElement } from "react";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { MomentInput } from "./MomentInput";

/** The value is empty while no time is chosen. */
export function TimeField({ value, onChange, ...labels }: FieldProps<TimeOfDay>): ReactElement {
  return (
    <FieldFrame {...labels}>
      <MomentInput
        mode="time"
        label={labels.label}
        value={value}
        invalid={!!labels.error}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
