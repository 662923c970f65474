import type { ComponentType } from "react";
import decoderAddress from "zxing-wasm/reader/zxing_reader.wasm";
import type { QrScannerProps } from "./CameraScanner";

/** The camera and its decoder are fetched only when someone scans. */
export async function loadScanner(): Promise<ComponentType<QrScannerProps>> {
  const [{ prepareZXingModule }, { CameraScanner }] = await Promise.all([
    import("barcode-detector"),
    import("./CameraScanner"),
  ]);
  // Left alone, expo-camera would fetch its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => decoderAddress } });
  return CameraScanner;
}
