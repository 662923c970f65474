import type { DocumentPickerAsset } from "expo-document-picker";

export const CSV_TYPES = [".csv", ".tsv", ".txt", "text/csv"];

export const pickedBytes = async ({ file }: DocumentPickerAsset): Promise<Uint8Array> =>
  new Uint8Array((await file?.arrayBuffer()) ?? []);
