import type { ReactElement } from "react";
import { AppText } from "@/components/common/AppText";
import { Pill } from "@/components/common/Pill";
import { useVenue } from "@/sync/copy";
import { useStyles } from "./TrialMark.styles";

export function TrialPill(): ReactElement | null {
  return useVenue().trial ? <Pill label="Trial" tone="warning" icon="flask-outline" /> : null;
}

/** For a phone, which has no rail to carry the pill. */
export function TrialStrip(): ReactElement | null {
  const styles = useStyles();
  if (!useVenue().trial) return null;
  return (
    <AppText variant="caption" tone="warning" align="center" style={styles.strip}>
      Trial
    </AppText>
  );
}
