import { canTakeBack, saleTitle } from "@tillhouse/core/drafts/sale";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Flex";
import { ListRow, type ListRowProps } from "@/components/common/ListRow";
import { Sheet } from "@/components/common/Sheet";
import { Stepper } from "@/components/common/Stepper";
import { openDrawer } from "@/components/pay/openDrawer";
import { useHardware } from "@/components/pay/useHardware";
import { TabActions } from "@/components/tabs/TabActions";
import { useVenue } from "@/sync/copy";
import { editDraft, ensureOpened, takeBack } from "../pad/sending";
import type { Sale } from "../pad/useSale";
import { askDiscount, comp } from "../ringing/corrections";
import { clearUnsent, setTakeaway } from "../ringing/editLines";
import { orToast } from "../ringing/orToast";
import { setService } from "../ringing/saleActions";

interface SaleOptionsProps {
  sale: Sale;
  onClose: () => void;
}

function SaleRows({ sale, onClose }: SaleOptionsProps): ReactElement {
  const { servicePercent } = useVenue();
  const { billId, bill, stored, draft, unsentQty } = sale;
  const hasDrawer = useHardware().printer?.hasDrawer === true;
  const takeaway = draft?.takeaway ?? false;
  const hasLines = bill.lines.length > 0;
  const isCounter = bill.kind === "counter";

  const rows: (false | (Pick<ListRowProps, "title" | "icon"> & { run: () => unknown }))[] = [
    {
      title: takeaway ? "Eat in" : "Take away",
      icon: takeaway ? "restaurant-outline" : "bag-handle-outline",
      run: () => setTakeaway(!takeaway),
    },
    hasLines && { title: "Discount", icon: "pricetag-outline", run: () => askDiscount(billId) },
    hasLines && { title: "Comp the whole bill", icon: "gift-outline", run: () => comp(billId) },
    servicePercent > 0 &&
      bill.servicePercent === 0 && {
        title: `Add ${servicePercent}% optional service`,
        icon: "add-circle-outline",
        run: () => setService(servicePercent),
      },
    isCounter &&
      !!stored &&
      canTakeBack(stored) && {
        title: "Change the order, dropping any split or discount",
        icon: "create-outline",
        run: orToast(() => takeBack(billId)),
      },
    hasDrawer && isCounter && { title: "Open the drawer", icon: "cash-outline", run: openDrawer },
    (unsentQty > 0 || (isCounter && !!stored && !hasLines)) && {
      title: isCounter ? "Clear the sale" : "Clear what is not sent",
      icon: "trash-outline",
      run: clearUnsent,
    },
  ];
  return (
    <>
      {rows.flatMap((row) =>
        row ? (
          <ListRow
            key={row.title}
            title={row.title}
            icon={row.icon}
            onPress={() => {
              onClose();
              row.run();
            }}
          />
        ) : (
          []
        ),
      )}
    </>
  );
}

/** The "More" sheet. A tab that exists also gets all that the tabs list can do to it. */
export function SaleOptions({ sale, onClose }: SaleOptionsProps): ReactElement {
  const { billId, bill, stored } = sale;
  const rows = <SaleRows sale={sale} onClose={onClose} />;
  if (stored?.kind === "tab") {
    return (
      <TabActions billId={billId} onClose={onClose}>
        {rows}
      </TabActions>
    );
  }

  const isNewTab = bill.kind === "tab" && !stored;
  const setGuests = (guests: number): void =>
    editDraft(billId, ({ opening }) => ({ opening: { ...opening, guests: guests || null } }));
  return (
    <Sheet title={saleTitle(bill)} onClose={onClose}>
      {isNewTab && (
        <Row spread>
          <AppText>Guests</AppText>
          <Stepper label="Guests" value={bill.guests ?? 0} onChange={setGuests} />
        </Row>
      )}
      <View>
        {rows}
        {isNewTab && (
          <ListRow
            title="Open the tab now"
            detail="To hold a card, or to keep the table before they order"
            icon="receipt-outline"
            last
            onPress={orToast(() => ensureOpened(billId))}
          />
        )}
      </View>
    </Sheet>
  );
}
