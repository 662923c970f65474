import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

// react-native-web waits 50 ms before showing a press, which a quick tap never reaches.
const AT_ONCE = { delayPressIn: 0 };

// It also answers the space bar only on buttons.
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== " ") return;
  event.preventDefault();
  event.currentTarget.click();
}

export function touchTraits(role: Role, selected: boolean | undefined): object {
  if (role === "button") return { ...AT_ONCE, "aria-pressed": selected };
  if (role === "link") return { ...AT_ONCE, "aria-current": selected ? "page" : undefined };
  const state = role === "tab" || role === "option" ? "aria-selected" : "aria-checked";
  return { ...AT_ONCE, [state]: selected, onKeyDown: pressOnSpace };
}
