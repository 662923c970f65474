import { showFailure } from "@/components/common/toast";

const running = new Set<string>();

/**
 * Does the work unless work of the same name is under way, so a double tap acts once.
 * It never throws: a failure is shown, and gives `false`.
 */
export async function attempt(name: string, work: () => Promise<boolean | void>): Promise<boolean> {
  if (running.has(name)) return false;
  running.add(name);
  try {
    return (await work()) !== false;
  } catch (error) {
    showFailure(error);
    return false;
  } finally {
    running.delete(name);
  }
}
