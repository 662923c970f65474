import type { ComponentType } from "react";
import { CameraScanner, type QrScannerProps } from "./CameraScanner";

export const loadScanner = async (): Promise<ComponentType<QrScannerProps>> => CameraScanner;
