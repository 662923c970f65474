import { use, type ReactElement } from "react";
import { api } from "@/api/client";
import { written } from "@/api/resources";
import { ActionButton } from "@/components/common/ActionButton";
import { showFailure, showToast } from "@/components/common/toast";
import { FormPlaceContext } from "@/components/form/formPlace";
import { mayLeave } from "@/components/form/unsaved";

interface RetireButtonProps {
  path: string;
  /** There is no button for a record that is not saved yet. */
  record: { id: string; active: boolean } | null;
}

/** Records are retired, not deleted, so that past sales keep their names. It offers undo. */
export function RetireButton({ path, record }: RetireButtonProps): ReactElement | null {
  const { scope, close } = use(FormPlaceContext);
  if (!record) return null;
  const setActive = (active: boolean): Promise<unknown> =>
    written(api.patch(`${path}/${record.id}`, { active }));
  const flip = async (): Promise<void> => {
    if (!(await mayLeave(scope))) return;
    await setActive(!record.active);
    close?.();
    showToast(record.active ? "Retired" : "Restored", {
      undo: () => setActive(record.active).catch(showFailure),
    });
  };
  return (
    <ActionButton
      label={record.active ? "Retire" : "Restore"}
      tone={record.active ? "danger" : "neutral"}
      size="medium"
      onPress={() => flip().catch(showFailure)}
    />
  );
}
