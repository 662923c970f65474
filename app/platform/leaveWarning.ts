/** Has the platform ask before the app is closed or reloaded. A phone offers no way to. */
export const warnBeforeLeaving = (_warn: boolean): void => undefined;
