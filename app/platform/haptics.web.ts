/** Browsers have no light tick, and a full vibration on every tap would be worse than none. */
export const feelTap = (): void => undefined;

export const feelRefusal = (): void => void navigator.vibrate?.(80);
