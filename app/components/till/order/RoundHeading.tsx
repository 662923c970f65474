import type { Order } from "@tillhouse/core/bills/types";
import { hasFood, roundStatus } from "@tillhouse/core/drafts/rounds";
import { readyLines, setStatus } from "@tillhouse/core/kitchen/board";
import { wallClock } from "@tillhouse/core/time/venueTime";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { Pill, type PillProps } from "@/components/common/Pill";
import { useOnline, useOrderWaiting } from "@/sync/connection";
import { useCopy, useVenue } from "@/sync/copy";
import { act } from "../ringing/saleActions";
import { useStyles } from "./Order.styles";

const STATUS_PILLS: Record<NonNullable<ReturnType<typeof roundStatus>>, PillProps> = {
  new: { label: "In the kitchen", tone: "accent" },
  in_progress: { label: "Being made", tone: "warning" },
  ready: { label: "Ready", tone: "good" },
  served: { label: "Served" },
  held: { label: "On hold", icon: "pause-outline" },
};

/** When a round went, and how far the kitchen has got with it. */
export function RoundHeading({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const { timezone } = useVenue();
  const ticket = useCopy((copy) => copy.ticket[order.id]);
  const isWaiting = useOrderWaiting(order.id);
  const online = useOnline();
  const { channel, sentAt, takeaway, toldKitchen } = order;
  const sent = sentAt === null ? "Sent once paid" : `Sent ${wallClock(sentAt, timezone).time}`;

  const status = ticket && roundStatus(ticket);
  let pill = status ? STATUS_PILLS[status] : undefined;
  if (isWaiting && !online && ticket && hasFood(ticket.lines)) {
    pill = toldKitchen
      ? { label: "Told the kitchen", icon: "checkmark" }
      : { label: "Not received", tone: "bad", icon: "cloud-offline-outline" };
  }
  const serve = (): unknown => ticket && act(setStatus(ticket, readyLines(ticket), "served"));

  return (
    <View style={styles.caption}>
      <AppText variant="caption" grow>
        {channel === "booking_preorder" ? "Pre-order" : sent}
        {channel === "table_qr" && " · Guest’s phone"}
        {takeaway && " · Take away"}
      </AppText>
      {pill && <Pill {...pill} />}
      {status === "ready" && <ActionButton label="Served" icon="checkmark" onPress={serve} />}
    </View>
  );
}
