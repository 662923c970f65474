import type { GuestVenue, OrderMode } from "@tillhouse/core/guest/types";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { tableName } from "@tillhouse/core/venue/tables";
import { Notice } from "@/components/common/Notice";
import { Titles } from "@/components/common/Titles";
import { useLayout } from "@/hooks/useLayout";
import { useFetched } from "../api";
import { Awaited } from "../Awaited";
import { useBasket } from "../basket/useBasket";
import { Checkout } from "../order/Checkout";
import { LastOrderNotice } from "../order/LastOrderNotice";
import type { GuestPageProps } from "../pages";
import { sitAt } from "../visit";
import { MenuList } from "./MenuList";
import { styles } from "./MenuPage.styles";
import { useMenu } from "./useMenu";

function whyNoOrders(venue: GuestVenue, modes: readonly OrderMode[]): string | null {
  if (venue.modes.length === 0) return "We are not taking orders online. Please ask our staff.";
  if (modes.length === 0) return "To order, scan the code on your table.";
  if (venue.open) return null;
  return ["We are closed just now.", venue.opensNext && `We open ${venue.opensNext}.`].join(" ");
}

export function MenuPage({ venue, code }: GuestPageProps): ReactElement {
  const { phone } = useLayout();
  const menu = useMenu();
  const basket = useBasket("order");
  const table = useFetched<{ label: string }>(code ? `/tables/${code}` : null);
  useEffect(() => sitAt(code), [code]);

  const modes = venue.modes.filter((mode) => mode !== "table_qr" || code !== "");
  const obstacle = table.refused ? table.problem : whyNoOrders(venue, modes);
  const seat = table.data && tableName(table.data.label);
  return (
    <Awaited from={menu}>
      {(data) => (
        <View style={[styles.page, !phone && styles.sideBySide]}>
          <View style={styles.menu}>
            <Titles
              variant="title"
              title={seat ?? "Menu"}
              subtitle={
                code && !obstacle ? "Order and pay here, and we bring it over" : venue.address
              }
            />
            {!!obstacle && <Notice tone="warning" message={obstacle} />}
            <LastOrderNotice />
            <MenuList menu={data} basket={obstacle ? undefined : basket} />
          </View>
          {!obstacle && <Checkout {...{ venue, basket, modes, seat }} menu={data} />}
        </View>
      )}
    </Awaited>
  );
}
