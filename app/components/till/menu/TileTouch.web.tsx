import {
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  type TouchEvent,
} from "react";
import { View } from "react-native";
import { styles } from "./TileTouch.styles";
import type { TileTouchProps } from "./TileTouch";

const LONG_PRESS_MS = 500;
const SLOP = 12;

interface Press {
  x: number;
  y: number;
  timer: ReturnType<typeof setTimeout>;
  /** It became a long press or a drag, so its end is not a tap. */
  spent: boolean;
}

/**
 * Acts as the finger lifts. A browser's click comes later, and never comes for two taps that
 * overlap, which is how two thumbs ring a round. A mouse, keyboard or screen reader still clicks.
 */
export function TileTouch({
  onPress,
  onLongPress,
  style,
  pressedStyle,
  ...view
}: TileTouchProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const press = useRef<Press>(null);

  const release = (): void => {
    clearTimeout(press.current?.timer);
    setPressed(false);
  };
  const spend = (): void => {
    if (press.current) press.current.spent = true;
    release();
  };
  const hold = (): void => {
    spend();
    onLongPress();
  };
  const finish = (): void => {
    if (!press.current?.spent) onPress();
    press.current = null;
  };

  const handlers: object = {
    onPointerDown: ({ clientX: x, clientY: y }: PointerEvent) => {
      clearTimeout(press.current?.timer);
      press.current = { x, y, timer: setTimeout(hold, LONG_PRESS_MS), spent: false };
      setPressed(true);
    },
    onPointerMove: ({ clientX, clientY, pointerType }: PointerEvent) => {
      const from = pointerType === "mouse" ? null : press.current;
      if (from && Math.hypot(clientX - from.x, clientY - from.y) > SLOP) spend();
    },
    onPointerUp: release,
    onPointerLeave: release,
    onPointerCancel: spend,
    onTouchEnd: (event: TouchEvent) => {
      // A touch that stops a scroll cannot be cancelled, and is no tap.
      if (!event.cancelable) return;
      event.preventDefault();
      finish();
    },
    onClick: (event: MouseEvent) => (event.detail === 0 ? onPress() : finish()),
    onContextMenu: (event: MouseEvent) => {
      event.preventDefault();
      hold();
    },
  };
  return (
    <View
      role="button"
      {...view}
      {...handlers}
      style={[styles.tile, style, pressed && pressedStyle]}
    />
  );
}
