import { allergenList, type AllergenRecord } from "@tillhouse/core/menu/allergens";
import {
  IMPORT_FIELD_NAMES,
  IMPORT_FIELDS,
  type ImportedProduct,
  type ImportField,
  type ImportReport,
  type RowNote,
} from "@tillhouse/core/menu/importReport";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { PickerField } from "@/components/common/PickerField";
import type { PillProps } from "@/components/common/Pill";
import { RecordRow } from "@/components/office/RecordRow";
import { useMoney } from "@/context/currency";
import { styles } from "./ImportCards.styles";

interface ColumnsCardProps {
  report: ImportReport;
  onChoose: (field: ImportField, column: number) => void;
}

export function ColumnsCard({
  report: { headings, columns },
  onChoose,
}: ColumnsCardProps): ReactElement {
  const options = ["Not in the file", ...headings].map((heading, value) => ({
    value,
    label: heading.slice(0, 60) || `Column ${value}`,
  }));
  return (
    <Card title="Columns">
      <AppText variant="small" tone="muted">
        Guessed from the headings. Only a name and a price are needed.
      </AppText>
      <Row top wrap gap="md">
        {IMPORT_FIELDS.map((field) => (
          <PickerField
            key={field}
            label={IMPORT_FIELD_NAMES[field]}
            style={styles.column}
            options={options}
            value={columns[field]}
            onChange={(column) => onChoose(field, column)}
          />
        ))}
      </Row>
    </Card>
  );
}

const NOTES_AT_FIRST = 5;
const NOTES_A_PAGE = 200;

export function NotesCard({
  title,
  notes,
}: {
  title: string;
  notes: RowNote[];
}): ReactElement | null {
  const [shown, setShown] = useState(NOTES_AT_FIRST);
  if (notes.length === 0) return null;
  return (
    <Card title={title}>
      {notes.slice(0, shown).map(({ row, message }) => (
        <AppText key={row}>
          <AppText variant="strong">Row {row}.</AppText> {message}
        </AppText>
      ))}
      {notes.length > shown && (
        <ActionButton
          label="Show more"
          style={styles.more}
          onPress={() => setShown(shown + NOTES_A_PAGE)}
        />
      )}
    </Card>
  );
}

const OUTCOMES: Record<ImportedProduct["outcome"], PillProps> = {
  created: { label: "New", tone: "good" },
  updated: { label: "Changed", tone: "accent" },
  unchanged: { label: "Same" },
};

function allergenWords(allergens: AllergenRecord): string {
  if (allergens === null) return "Allergens not recorded";
  return allergenList(allergens) || "No allergens";
}

export function SampleCard({ report }: { report: ImportReport }): ReactElement | null {
  const money = useMoney();
  const { sample, created, updated, unchanged } = report;
  if (sample.length === 0) return null;
  const isWhole = sample.length === created + updated + unchanged;
  return (
    <Card flush title={isWhole ? "Products" : `The first ${sample.length} products`}>
      {sample.map(
        ({
          row,
          outcome,
          name,
          category,
          price,
          oldPrice,
          openPrice,
          costPrice,
          vatRate,
          allergens,
        }) => (
          <RecordRow
            key={row}
            title={name}
            detail={[
              oldPrice !== null && oldPrice !== price && `Was ${money(oldPrice)}`,
              category,
              costPrice !== null && `Cost ${money(costPrice)}`,
              `VAT ${vatRate}%`,
              allergenWords(allergens),
            ]
              .filter(Boolean)
              .join(" · ")}
            pills={[OUTCOMES[outcome]]}
            figure={openPrice ? "Open" : money(price)}
          />
        ),
      )}
    </Card>
  );
}
