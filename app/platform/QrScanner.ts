export { CameraScanner as QrScanner } from "./CameraScanner";
