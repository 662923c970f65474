import type { Staff } from "@tillhouse/core/venue/types";
import { useMay } from "@/hooks/useMay";
import { useCopy } from "@/sync/copy";
import { useSession } from "@/sync/session";

/** Whose rota can be seen: everyone's by a manager, otherwise one's own. `also` may have left. */
export function useTeam(also: readonly string[] = []): Staff[] {
  const { user } = useSession();
  const manages = useMay("backOffice");
  return Object.values(useCopy((copy) => copy.staff))
    .filter(({ id, active }) => (manages ? active || also.includes(id) : id === user?.id))
    .sort((a, b) => a.name.localeCompare(b.name));
}
