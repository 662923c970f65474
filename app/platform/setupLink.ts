/** `null` unless the app was opened at the set-up link. A phone has no address bar. */
export const setupCodeInAddress = (): string | null => null;

export const showSetupAddress = (_settingUp: boolean): void => undefined;
