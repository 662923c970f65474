import type { Role } from "react-native";

/** The platform's own props for a tappable's role and state. */
export function touchTraits(role: Role, selected: boolean | undefined): object {
  const checkable = role === "radio" || role === "checkbox" || role === "switch";
  return { [checkable ? "aria-checked" : "aria-selected"]: selected };
}
