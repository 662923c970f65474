import { useEffect, useRef } from "react";
import { showToast } from "@/components/common/toast";
import { useAttention } from "@/sync/attention";

/** Says so when something that this device had shown as done is refused, or does not go out. */
export function useOwnFailures(deviceId: string | undefined): void {
  const records = useAttention();
  const seen = useRef(records);
  useEffect(() => {
    const seenIds = new Set(seen.current.map(({ id }) => id));
    seen.current = records;
    const fresh = records.find(
      (item) => deviceId && (item.command ?? item).deviceId === deviceId && !seenIds.has(item.id),
    );
    if (fresh) showToast(`${fresh.message} See Needs attention.`, { tone: "bad" });
  }, [records, deviceId]);
}
