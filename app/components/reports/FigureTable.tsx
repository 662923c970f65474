import { formatCell, type ColumnKind, type ReportTable } from "@tillhouse/core/reports/tables";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { useVenue } from "@/sync/copy";
import { useStyles } from "./FigureTable.styles";

const FIRST_ROWS = 15;
const MORE_ROWS = 100;

interface FigureTableProps {
  table: ReportTable;
  /** The titles of columns to leave out, where there is no room. */
  without?: readonly string[];
  /** Shows every row at once. */
  whole?: boolean;
}

export function FigureTable({ table, without = [], whole }: FigureTableProps): ReactElement {
  const styles = useStyles();
  const { currency } = useVenue();
  const [shown, setShown] = useState(whole ? Infinity : FIRST_ROWS);
  const columns = table.columns
    .map(([title, kind], index) => ({ title, kind, index }))
    .filter(({ title }) => !without.includes(title));
  const lookOf = (kind: ColumnKind): object =>
    kind === "text" ? styles.words : kind === "moment" ? styles.moment : styles.figure;
  return (
    <>
      <View role="table" aria-label={table.title}>
        <View role="row" style={styles.row}>
          {columns.map(({ title, kind }) => (
            <AppText key={title} role="columnheader" variant="caption" style={lookOf(kind)}>
              {title}
            </AppText>
          ))}
        </View>
        {table.rows.slice(0, shown).map((cells, row) => (
          <View key={row} role="row" style={[styles.row, styles.ruled]}>
            {columns.map(({ title, kind, index }) => (
              <AppText key={title} role="cell" tabular style={[styles.cell, lookOf(kind)]}>
                {formatCell(cells[index] ?? null, kind, currency)}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      {table.rows.length > shown && (
        <ActionButton label="Show more" onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </>
  );
}
