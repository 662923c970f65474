import type { MouseEvent } from "react";

/** A long press, a right click or the keyboard's menu key. */
export const secondaryPress = (_label: string, onPress: () => void): object => ({
  onLongPress: onPress,
  onContextMenu: (event: MouseEvent) => {
    event.preventDefault();
    onPress();
  },
});
