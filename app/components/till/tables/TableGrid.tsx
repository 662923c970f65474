import { tablesInOrder, tabsByTable } from "@tillhouse/core/drafts/tables";
import type { TabFlag } from "@tillhouse/core/tabs/standing";
import type { Table } from "@tillhouse/core/venue/types";
import type { ReactElement } from "react";
import { useMoney } from "@/context/currency";
import { useCopy } from "@/sync/copy";
import { usePad } from "../pad/store";
import { useSale } from "../pad/useSale";
import { ChoiceGrid } from "../prompts/ChoiceGrid";
import { TableTile, type TableLook } from "./TableTile";
import { useTabFlag, useUnopenedBillIds } from "./useTabs";

const LOOKS: Record<TabFlag["tone"], TableLook> = {
  neutral: "open",
  accent: "open",
  good: "ready",
  warning: "waiting",
  bad: "waiting",
};

interface GridProps {
  height: number;
  onPick: (table: Table) => void;
}

function LiveTable({ table, height, onPick }: GridProps & { table: Table }): ReactElement {
  const money = useMoney();
  const unopened = useUnopenedBillIds();
  const seatedId = useCopy((copy) => tabsByTable(copy.bill).get(table.id)?.id);
  const draftedId = usePad(
    ({ pad }) =>
      pad.drafts.find(
        ({ billId, opening }) => opening.tableId === table.id && unopened.includes(billId),
      )?.billId,
  );
  const sale = useSale(seatedId ?? draftedId ?? "");
  const flag = useTabFlag(sale);
  const taken = sale && (sale.stored || sale.unsentQty > 0) ? sale : undefined;
  return (
    <TableTile
      label={table.label}
      detail={
        taken
          ? money(taken.figures.balance)
          : `${table.seats} ${table.seats === 1 ? "seat" : "seats"}`
      }
      flag={flag?.label}
      look={taken ? LOOKS[flag?.tone ?? "accent"] : "free"}
      onPress={() => onPick(table)}
      style={{ minHeight: height }}
    />
  );
}

/** Every table, with its total and what needs doing if it has a tab. */
export function TableGrid({
  columns,
  ...tile
}: GridProps & { columns: number }): ReactElement | null {
  const tables = useCopy((copy) => tablesInOrder(copy.table));
  if (tables.length === 0) return null;
  return (
    <ChoiceGrid role="group" aria-label="Tables" columns={columns}>
      {tables.map((table) => (
        <LiveTable key={table.id} table={table} {...tile} />
      ))}
    </ChoiceGrid>
  );
}
