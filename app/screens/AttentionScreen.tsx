import type { ReactElement } from "react";
import { AttentionCard } from "@/components/attention/AttentionCard";
import { ActionButton } from "@/components/common/ActionButton";
import { EmptyState } from "@/components/common/EmptyState";
import { Column } from "@/components/common/Flex";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { PageHeader } from "@/components/common/PageHeader";
import { queueSummary } from "@/components/sync/connectionWords";
import { useAttention } from "@/sync/attention";
import { useConnection } from "@/sync/connection";
import { useUpdate } from "@/sync/updates";
import { styles } from "./AttentionScreen.styles";

/** The rest come into view as these are settled. */
const MOST_SHOWN = 30;

export function AttentionScreen(): ReactElement {
  const records = useAttention();
  const connection = useConnection();
  const switchOver = useUpdate((update) => update.switchOver);
  const toCheck = records.length > 0 ? `${records.length} to check · ` : "";

  return (
    <Page scroll>
      <PageHeader title="Needs attention" subtitle={toCheck + queueSummary(connection)} />
      <Column gap="md" style={styles.list}>
        {switchOver && (
          <Notice tone="accent" message="A new version is ready. Waiting sales are kept.">
            <ActionButton label="Update" onPress={switchOver} />
          </Notice>
        )}
        {!connection.online && records.length > 0 && (
          <Notice tone="warning" message="These can be settled once the server is back." />
        )}
        {records.slice(0, MOST_SHOWN).map((attention) => (
          <AttentionCard key={attention.id} attention={attention} />
        ))}
        {records.length > MOST_SHOWN && (
          <Notice message={`${records.length - MOST_SHOWN} more follow as these are settled.`} />
        )}
      </Column>
      {records.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing needs attention"
          message="Clashes after an outage, unanswered cards and unprinted receipts are listed here."
        />
      )}
    </Page>
  );
}
