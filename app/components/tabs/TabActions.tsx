import { livePayments } from "@tillhouse/core/bills/payments";
import { figuresOf } from "@tillhouse/core/bills/totals";
import type { Bill } from "@tillhouse/core/bills/types";
import { readyLines } from "@tillhouse/core/kitchen/board";
import { ticketsOf } from "@tillhouse/core/tabs/standing";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { saleTitle } from "@tillhouse/core/bills/titles";
import { ActionButton } from "@/components/common/ActionButton";
import { ChoiceGrid } from "@/components/common/ChoiceGrid";
import type { GlyphName } from "@/components/common/Glyph";
import { Sheet } from "@/components/common/Sheet";
import { writeOffBill } from "@/components/pay/corrections/writeOff";
import { showHolds } from "@/components/pay/holds/showHolds";
import { printBill } from "@/components/pay/receipt/printBill";
import { useMoney } from "@/context/currency";
import { useAppNavigation } from "@/navigation/routes";
import { useCopy } from "@/sync/copy";
import { closeTab, editDetails, markServed, mergeTab, moveItems, moveTable } from "./tabMoves";

interface TabActionsProps {
  billId: string;
  onClose: () => void;
  /** The till's own rows, such as discounts. */
  children?: ReactNode;
}

type TabAction = [label: string, icon: GlyphName, act: (bill: Bill) => unknown, offered: boolean];

export function TabActions({ billId, onClose, children }: TabActionsProps): ReactElement | null {
  const navigation = useAppNavigation();
  const money = useMoney();
  const bill = useCopy((copy) => copy.bill[billId]);
  const hasTables = useCopy((copy) => Object.values(copy.table).some(({ active }) => active));
  const isReady = useCopy(
    (copy) => !!bill && ticketsOf(bill, (id) => copy.ticket[id]).flatMap(readyLines).length > 0,
  );
  if (!bill) return null;

  const { balance } = figuresOf(bill);
  const hasItems = bill.lines.some(({ qty }) => qty > 0);
  const showPayments = (): void => navigation.navigate("Bill", { billId });
  const actions: TabAction[] = [
    ["Move table", "swap-horizontal-outline", moveTable, hasTables],
    ["Print the bill", "print-outline", () => printBill(billId), hasItems],
    ["Move items", "exit-outline", moveItems, hasItems],
    ["Merge tabs", "git-merge-outline", mergeTab, true],
    ["Name and guests", "create-outline", editDetails, true],
    ["Card hold", "card-outline", () => showHolds(billId), true],
    ["Mark served", "checkmark-done-outline", markServed, isReady],
    ["Payments", "receipt-outline", showPayments, livePayments(bill).length > 0],
    ["Write off", "walk-outline", () => writeOffBill(billId), balance > 0],
    ["Close the tab", "lock-closed-outline", closeTab, true],
  ];
  return (
    <Sheet title={saleTitle(bill)} subtitle={`Balance ${money(balance)}`} onClose={onClose}>
      <ChoiceGrid columns={2}>
        {actions
          .filter(([, , , offered]) => offered)
          .map(([label, icon, act]) => (
            <ActionButton
              key={label}
              label={label}
              icon={icon}
              size="medium"
              onPress={() => {
                onClose();
                act(bill);
              }}
            />
          ))}
      </ChoiceGrid>
      <View>{children}</View>
    </Sheet>
  );
}
