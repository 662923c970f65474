import type { TabFlag } from "@tillhouse/core/tabs/standing";
import type { Table } from "@tillhouse/core/venue/types";
import type { ReactElement } from "react";
import { tabsByTable } from "@tillhouse/core/tabs/openTabs";
import { useBookedAt } from "@/components/bookings/useBookedAt";
import { useMoney } from "@/context/currency";
import { useCopy } from "@/sync/copy";
import { usePad } from "../pad/store";
import { useSale } from "../pad/useSale";
import { TableTile, type TableLook, type TableTileProps } from "./TableTile";
import { useTabFlag, useUnopenedBillIds } from "./useTabs";

const LOOKS: Record<TabFlag["tone"], TableLook> = {
  neutral: "open",
  accent: "open",
  good: "ready",
  warning: "waiting",
  bad: "waiting",
};

interface LiveTableProps extends Pick<TableTileProps, "style"> {
  table: Table;
  onPick: (table: Table) => void;
}

/** A table with its total and what needs doing, if it has a tab. */
export function LiveTable({ table, onPick, style }: LiveTableProps): ReactElement {
  const money = useMoney();
  const bookedAt = useBookedAt(table.id);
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
  const seats = `${table.seats} ${table.seats === 1 ? "seat" : "seats"}`;
  return (
    <TableTile
      label={table.label}
      detail={taken ? money(taken.figures.balance) : (bookedAt ?? seats)}
      flag={!taken && bookedAt ? "Booked" : flag?.label}
      look={taken ? LOOKS[flag?.tone ?? "accent"] : bookedAt ? "booked" : "free"}
      onPress={() => onPick(table)}
      style={style}
    />
  );
}
