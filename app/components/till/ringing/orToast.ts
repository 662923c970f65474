import { showFailure } from "@/components/common/toast";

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
