import { useEffect, useRef } from "react";
import { showToast } from "@/components/common/toast";
import { useAttention } from "@/sync/attention";

/** Says so when the server turns down something that this device had already shown as done. */
export function useOwnRefusals(deviceId: string | undefined): void {
  const records = useAttention();
  const seen = useRef(records);
  useEffect(() => {
    const seenIds = new Set(seen.current.map(({ id }) => id));
    seen.current = records;
    const fresh = records.find(
      ({ id, command }) => command && command.deviceId === deviceId && !seenIds.has(id),
    );
    if (fresh) showToast(`${fresh.message} See Needs attention.`, { tone: "bad" });
  }, [records, deviceId]);
}
