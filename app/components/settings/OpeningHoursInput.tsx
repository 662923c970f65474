import { dayName, shortDayName, WEEK } from "@tillhouse/core/time/weekdays";
import type { OpeningPeriod } from "@tillhouse/core/venue/types";
import type { ReactElement } from "react";
import { AppText } from "@/components/common/AppText";
import { Column, Row } from "@/components/common/Flex";
import { GlyphButton } from "@/components/common/GlyphButton";
import { TimeField } from "@/components/common/TimeField";
import type { CustomInput } from "@/components/form/fields";
import { useLayout } from "@/hooks/useLayout";
import { styles } from "./OpeningHoursInput.styles";

const USUAL = { open: "11:00", close: "23:00" };

/** A row a day. A day may have several periods, such as lunch and dinner. */
export function OpeningHoursInput({
  value,
  onChange,
  errors,
}: CustomInput<OpeningPeriod[]>): ReactElement {
  const { phone } = useLayout();

  const periodRow = (period: OpeningPeriod, index: number): ReactElement => {
    const timeField = (edge: "open" | "close"): ReactElement => (
      <TimeField
        grow
        hideLabel
        label={`${dayName(period.day)} ${edge}s`}
        value={period[edge]}
        error={errors[`${index}.${edge}`] && "Give a time."}
        onChange={(time) => onChange(value.with(index, { ...period, [edge]: time }))}
      />
    );
    return (
      <Row key={index} top>
        {timeField("open")}
        {timeField("close")}
        <GlyphButton
          icon="close"
          label={`Remove ${dayName(period.day)} from ${period.open}`}
          weight="plain"
          onPress={() => onChange(value.toSpliced(index, 1))}
        />
      </Row>
    );
  };

  return (
    <Column>
      {WEEK.map((day) => {
        const rows = value.flatMap((period, index) =>
          period.day === day ? periodRow(period, index) : [],
        );
        const add = (
          <GlyphButton
            icon="add"
            label={`Add hours on ${dayName(day)}`}
            weight="plain"
            onPress={() => onChange([...value, { ...(value.at(-1) ?? USUAL), day }])}
          />
        );
        const hours = rows.length > 0 && <Column grow={!phone}>{rows}</Column>;
        const closed = rows.length === 0 && (
          <AppText tone="muted" grow style={styles.closed}>
            Closed
          </AppText>
        );
        return (
          <Column key={day} gap="none">
            <Row top spread>
              <AppText variant="label" style={styles.day}>
                {shortDayName(day)}
              </AppText>
              {closed}
              {!phone && hours}
              {add}
            </Row>
            {phone && hours}
          </Column>
        );
      })}
    </Column>
  );
}
