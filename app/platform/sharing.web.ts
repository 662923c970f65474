/** Some browsers read the address a while after the click. */
const KEEP_MS = 60_000;

/** Downloads a CSV file. */
export async function shareCsv(fileName: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "text/csv;charset=utf-8" }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
