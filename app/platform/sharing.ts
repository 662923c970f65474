import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers a CSV file to the device's share sheet. */
export async function shareCsv(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
