const SETUP_PATH = "/setup";

export const setupCodeInAddress = (): string | null =>
  location.pathname === SETUP_PATH
    ? (new URLSearchParams(location.search).get("code") ?? "")
    : null;

export const showSetupAddress = (settingUp: boolean): void =>
  history.replaceState(null, "", settingUp ? SETUP_PATH : "/");
