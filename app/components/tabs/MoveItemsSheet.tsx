import { unpaidUnits } from "@tillhouse/core/bills/parts";
import type { Bill, LineQty } from "@tillhouse/core/bills/types";
import { sumBy } from "@tillhouse/core/collections";
import { Fragment, useState, type ReactElement } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { ListRow } from "@/components/common/ListRow";
import { LongList } from "@/components/common/LongList";
import { Sheet } from "@/components/common/Sheet";
import { Stepper } from "@/components/common/Stepper";

const SHORT_LIST = 12;

interface MoveItemsSheetProps {
  bill: Bill;
  onDone: (lines: LineQty[] | null) => void;
}

export function MoveItemsSheet({ bill, onDone }: MoveItemsSheetProps): ReactElement {
  const [counts, setCounts] = useState<Record<string, number>>({});
  const movable = bill.lines
    .map((line) => ({ line, most: unpaidUnits(bill, line).length }))
    .filter(({ most }) => most > 0);
  const chosen = Object.entries(counts).flatMap(([lineId, qty]) =>
    qty > 0 ? { lineId, qty } : [],
  );
  const count = sumBy(chosen, ({ qty }) => qty);
  const isLong = movable.length > SHORT_LIST;
  const rowFor = ({ line, most }: (typeof movable)[number]): ReactElement => (
    <ListRow
      title={`${most} ${line.name}`}
      detail={line.modifiers.map(({ name }) => name).join(" · ")}
      selected={(counts[line.id] ?? 0) > 0}
      trailing={
        <Stepper
          label={line.name}
          value={counts[line.id] ?? 0}
          max={most}
          onChange={(qty) => setCounts({ ...counts, [line.id]: qty })}
        />
      }
    />
  );
  return (
    <Sheet
      tall={isLong}
      title="Move items"
      subtitle="They keep their prices and discounts"
      onClose={() => onDone(null)}
      footer={
        <ActionButton
          label={count === 0 ? "Choose what to move" : `Move ${count} to…`}
          weight="filled"
          size="large"
          grow
          disabled={count === 0}
          onPress={() => onDone(chosen)}
        />
      }
    >
      {isLong ? (
        <LongList items={movable} keyOf={({ line }) => line.id} draw={rowFor} />
      ) : (
        <View>
          {movable.map((each) => (
            <Fragment key={each.line.id}>{rowFor(each)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}
