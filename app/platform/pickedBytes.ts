import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** Android's file providers disagree on a CSV file's type, and a filter would hide it. */
export const CSV_TYPES = ["*/*"];

export const pickedBytes = ({ uri }: DocumentPickerAsset): Promise<Uint8Array> =>
  new File(uri).bytes();
