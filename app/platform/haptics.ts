import * as Haptics from "expo-haptics";

// A device without a motor rejects; a missed buzz is no reason to fail a tap.
const ignore = (): void => undefined;

export const feelTap = (): void => void Haptics.selectionAsync().catch(ignore);

export const feelRefusal = (): void =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore);
