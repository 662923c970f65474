import type { Hardware, Printer, Terminal } from "./types";

export interface DeviceHardware {
  /** `null` is a standalone card machine. */
  terminal: Terminal | null;
  printer: Printer | null;
  canEmail: boolean;
}

export const usedBy = <T extends { deviceIds: string[] }>(
  equipment: readonly T[],
  deviceId: string | null,
): T | null =>
  equipment.find((each) => deviceId !== null && each.deviceIds.includes(deviceId)) ?? null;

/** A venue that has set nothing up has no `Hardware` record. */
export const hardwareFor = (hardware: Hardware | undefined, deviceId: string): DeviceHardware => ({
  terminal: usedBy(hardware?.terminals ?? [], deviceId),
  printer: usedBy(hardware?.printers ?? [], deviceId),
  canEmail: hardware?.canEmail ?? false,
});
