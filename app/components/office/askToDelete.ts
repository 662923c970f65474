import { api } from "@/api/client";
import { written } from "@/api/resources";
import { askToConfirm } from "@/components/common/askToConfirm";
import { showFailure } from "@/components/common/toast";

/** Deletes the settings at `path` if the question is answered yes. A failure is shown, not thrown. */
export async function askToDelete(
  path: string,
  question: Parameters<typeof askToConfirm>[0],
): Promise<void> {
  if (await askToConfirm(question)) await written(api.delete(path)).catch(showFailure);
}
