import { isWholeDate } from "@tillhouse/core/bookings/diary";
import { addDays, type CalendarDate } from "@tillhouse/core/time/venueTime";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { Row } from "@/components/common/Flex";
import { GlyphButton } from "@/components/common/GlyphButton";
import { MomentInput } from "@/components/common/MomentInput";
import { styles } from "./DayPicker.styles";

interface DayPickerProps {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayPicker({ date, today, onChange }: DayPickerProps): ReactElement {
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const pick = (next: string): void => {
    const isWhole = isWholeDate(next);
    setHalfTyped(isWhole ? null : next);
    if (isWhole) onChange(next);
  };
  return (
    <Row>
      <GlyphButton icon="chevron-back" label="Day before" onPress={() => pick(addDays(date, -1))} />
      <View style={styles.date}>
        <MomentInput
          mode="date"
          label="Day"
          value={halfTyped ?? date}
          invalid={false}
          onChange={pick}
        />
      </View>
      <GlyphButton
        icon="chevron-forward"
        label="Day after"
        onPress={() => pick(addDays(date, 1))}
      />
      <ActionButton label="Today" disabled={date === today} onPress={() => pick(today)} />
    </Row>
  );
}
