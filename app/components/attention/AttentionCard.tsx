import type { Attention } from "@tillhouse/core/sync/attention";
import { formatInstant } from "@tillhouse/core/time/venueTime";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { billIn } from "@tillhouse/core/bills/merges";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Notice } from "@/components/common/Notice";
import { useMoney } from "@/context/currency";
import { useAttempt } from "@/hooks/useAttempt";
import { useLayout } from "@/hooks/useLayout";
import { useAppNavigation } from "@/navigation/routes";
import { newOpening } from "@/sync/commands";
import { useOnline } from "@/sync/connection";
import { borrowBill, useCopy, useVenue } from "@/sync/copy";
import { ignore } from "@/sync/engine/tasks";
import { useStyles } from "./AttentionCard.styles";
import { applyRemedy, dismiss } from "./decisions";
import { describeAttention } from "./describeAttention";
import { remedyFor } from "./remedy";

export function AttentionCard({ attention }: { attention: Attention }): ReactElement {
  const styles = useStyles();
  const { phone } = useLayout();
  const money = useMoney();
  const navigation = useAppNavigation();
  const online = useOnline();
  const { timezone } = useVenue();
  const { busy, problem, run } = useAttempt();
  const bills = useCopy((copy) => copy.bill);
  const records = useCopy((copy) => copy.attention);
  const { kind, command, message, billId } = attention;
  const staffName = useCopy((copy) => copy.staff[command?.staffId ?? ""]?.name);

  const bill = billId ? billIn(bills, billId) : undefined;
  const { title, contents } = describeAttention(attention, bill, money);
  const remedy = remedyFor(attention, {
    bills,
    records,
    money,
    newTab: (name, tableId) => newOpening("tab", name, { tableId }),
  });
  const moment = formatInstant(command?.at ?? attention.createdAt, timezone, "ddd D MMM");
  const when = [staffName, moment].filter(Boolean).join(" · ");

  // An old bill has left the copy. Until it is fetched, the card offers to open it.
  const wantedId = kind === "overpaid" && !bill && online ? billId : null;
  useEffect(() => {
    if (wantedId) borrowBill(wantedId).catch(ignore);
  }, [wantedId]);

  const hasBill = billId !== null && (bill !== undefined || kind !== "refused");

  return (
    <Card role="article" aria-label={title}>
      <Column gap="xs">
        <Row spread wrap>
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
          <AppText variant="small" tone="muted">
            {when}
          </AppText>
        </Row>
        <AppText tone="muted">{message}</AppText>
      </Column>
      {contents.length > 0 && (
        <View style={styles.contents}>
          {contents.map((line, index) => (
            <AppText key={index} variant="strong">
              {line}
            </AppText>
          ))}
        </View>
      )}
      {problem !== undefined && <Notice tone="bad" message={problem} />}
      <Row wrap style={styles.actions}>
        {kind !== "card_unknown" && (
          <ActionButton
            style={phone && styles.filling}
            label={kind === "table_shared" && remedy ? "Keep both" : "Dismiss"}
            disabled={!online || busy}
            onPress={() => run(() => dismiss(attention, title))}
          />
        )}
        {hasBill && (
          <ActionButton
            style={phone && styles.filling}
            label={kind === "card_unknown" ? "Answer the card" : "Open the bill"}
            weight={kind === "card_unknown" ? "filled" : "outline"}
            onPress={() => navigation.navigate("Bill", { billId })}
          />
        )}
        {remedy && (
          <ActionButton
            style={phone && styles.filling}
            label={remedy.label}
            weight="filled"
            busy={busy}
            disabled={!online}
            onPress={() => run(() => applyRemedy(attention, remedy))}
          />
        )}
      </Row>
    </Card>
  );
}
