import { showFailure } from "./toast";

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

/** Turns an action into a button's handler: it starts at once, and a refusal becomes a toast. */
export const orToast =
  <Args extends unknown[]>(action: (...args: Args) => unknown) =>
  async (...args: Args): Promise<void> => {
    try {
      await action(...args);
    } catch (error) {
      showFailure(error);
    }
  };
