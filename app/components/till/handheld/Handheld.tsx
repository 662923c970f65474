import { useEffect, useEffectEvent, type ReactElement } from "react";
import { BackHandler, Platform } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { Row } from "@/components/common/Flex";
import { showOrderFor, useMenuView } from "../menu/menuView";
import { OrderPane } from "../order/OrderPane";
import { usePad } from "../pad/store";
import { leaveSale } from "../pad/switching";
import { useActiveBillId } from "../pad/useSale";
import { HandheldMenu } from "./HandheldMenu";
import { TablePicker } from "./TablePicker";

/** The till on a phone: a table, then its menu, with its order one tap away. */
export function Handheld(): ReactElement {
  const billId = useActiveBillId();
  const hasPicked = usePad(({ pad, staffId }) => staffId in pad.on);
  const showsOrder = useMenuView((view) => view.orderShownFor === billId);

  useEffect(() => {
    if (!hasPicked) showOrderFor(null);
  }, [hasPicked]);

  const stepBack = useEffectEvent((): boolean => {
    if (showsOrder) showOrderFor(null);
    else if (hasPicked) leaveSale();
    return hasPicked;
  });
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => stepBack());
    return () => back.remove();
  }, []);

  if (!hasPicked) return <TablePicker />;
  if (!showsOrder) return <HandheldMenu onShowOrder={() => showOrderFor(billId)} />;
  return (
    <OrderPane compact>
      <Row>
        <ActionButton label="Tables" icon="chevron-back" grow onPress={leaveSale} />
        <ActionButton label="Add items" icon="add" grow onPress={() => showOrderFor(null)} />
      </Row>
    </OrderPane>
  );
}
