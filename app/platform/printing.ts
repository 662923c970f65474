import { printAsync } from "expo-print";

/** Opens the device's print dialog on a whole HTML page. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // An iPhone rejects when its dialog is closed without printing, which is no fault.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
