import DateTimePicker from "@react-native-community/datetimepicker";
import { formatDate, instantAt, wallClock } from "@tillhouse/core/time/venueTime";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { FieldOpener } from "./FieldOpener";

export interface MomentInputProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty when nothing is chosen. */
  value: string;
  invalid: boolean;
  onChange: (value: string) => void;
}

// The picker deals in instants. Pinning it to UTC keeps the device's own zone out of the value.
const ZONE = "UTC";

export function MomentInput({
  mode,
  label,
  value,
  invalid,
  onChange,
}: MomentInputProps): ReactElement {
  const [shown, setShown] = useState<Date | null>(null);
  const open = (): void => {
    const start = {
      ...wallClock(Date.now(), ZONE),
      time: "12:00",
      ...(value && { [mode]: value }),
    };
    setShown(new Date(instantAt(start.date, start.time, ZONE)));
    if (Platform.OS === "ios" && !value) onChange(start[mode]);
  };
  return (
    <>
      <FieldOpener
        label={label}
        text={value === "" ? undefined : mode === "date" ? formatDate(value) : value}
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        invalid={invalid}
        onPress={shown ? () => setShown(null) : open}
      />
      {shown && (
        <DateTimePicker
          mode={mode}
          value={shown}
          timeZoneName={ZONE}
          display={Platform.OS === "ios" ? "spinner" : "default"}
          onDismiss={() => setShown(null)}
          onValueChange={(_event, picked) => {
            setShown(Platform.OS === "ios" ? picked : null);
            onChange(wallClock(picked.getTime(), ZONE)[mode]);
          }}
        />
      )}
    </>
  );
}
