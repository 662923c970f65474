import { noteText } from "@tillhouse/core/drafts/allergenFilter";
import { hasFood } from "@tillhouse/core/drafts/rounds";
import type { Ticket, TicketLine } from "@tillhouse/core/kitchen/types";
import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Flex";
import { Glyph } from "@/components/common/Glyph";
import { isOrderWaiting, useOnline } from "@/sync/connection";
import { useCopy } from "@/sync/copy";
import { act } from "../ringing/saleActions";
import { useStyles } from "./KitchenOutage.styles";

interface OutageProps {
  style?: StyleProp<ViewStyle>;
}

const isUntold = (ticket: Ticket): boolean =>
  !ticket.toldKitchen && isOrderWaiting(ticket.id) && hasFood(ticket.lines);

function spoken(line: TicketLine): string {
  const asides = [...line.modifiers, noteText(line), line.firedAt === null && "on hold"];
  const aside = asides.filter(Boolean).join(", ");
  return `${line.qty} ${line.name}${aside && ` (${aside})`}`;
}

function UntoldOrder({ style }: OutageProps): ReactElement | null {
  const styles = useStyles();
  const tickets = useCopy((copy) => copy.ticket);
  const [first, ...others] = Object.values(tickets).filter(isUntold);
  if (!first) return null;
  const food = first.lines.filter((line) => hasFood([line]));
  return (
    <View
      role="group"
      aria-label="The kitchen is not receiving orders"
      style={[styles.panel, style]}
    >
      <Row>
        <Glyph name="cloud-offline-outline" size={18} tone="warning" />
        <AppText variant="label" tone="warning" role="status" grow>
          The kitchen is not receiving orders. Go and tell them:
        </AppText>
      </Row>
      <AppText numberOfLines={6}>
        <AppText variant="strong">{first.billName || `Sale ${first.billNumber}`}: </AppText>
        {food.map(spoken).join(", ")}
      </AppText>
      <ActionButton
        label="Told the kitchen"
        icon="checkmark"
        detail={others.length > 0 ? `${others.length} more` : undefined}
        onPress={() => act({ type: "markToldKitchen", billId: first.billId, orderId: first.id })}
      />
    </View>
  );
}

/** Food that is stuck on this device, oldest first, from tabs and from counter sales already paid. */
export function KitchenOutage({ style }: OutageProps): ReactElement | null {
  return useOnline() ? null : <UntoldOrder style={style} />;
}
