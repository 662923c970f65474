import type { ReactElement } from "react";
import { Chip } from "@/components/common/Chip";
import { DateField } from "@/components/common/DateField";
import { Column, Row } from "@/components/common/Flex";
import { styles } from "./cards.styles";
import { PRESETS, type PeriodChoice, type Preset } from "./usePeriod";

export function PeriodPicker({
  period,
  preset,
  errors,
  choose,
  showTrial,
}: PeriodChoice): ReactElement {
  const { from, to, trial } = period;
  return (
    <Row wrap gap="md" style={styles.filters}>
      <Row wrap role="group" aria-label="Days" style={styles.presets}>
        {(Object.keys(PRESETS) as Preset[]).map((name) => (
          <Chip key={name} label={name} selected={name === preset} onPress={() => choose(name)} />
        ))}
        {showTrial && (
          <Chip label="Trial sales" selected={trial} onPress={() => showTrial(!trial)} />
        )}
      </Row>
      <Row top style={styles.dates}>
        <Column grow>
          <DateField
            label="First day"
            value={from}
            error={errors?.from}
            onChange={(day) => choose({ from: day, to })}
          />
        </Column>
        <Column grow>
          <DateField
            label="Last day"
            value={to}
            error={errors?.to}
            onChange={(day) => choose({ from, to: day })}
          />
        </Column>
      </Row>
    </Row>
  );
}
