import { prepareZXingModule } from "barcode-detector";
import decoderAddress from "zxing-wasm/reader/zxing_reader.wasm";

// Left alone, expo-camera would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderAddress } });

export { CameraScanner as QrScanner } from "./CameraScanner";
