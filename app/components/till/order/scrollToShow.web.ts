import type { ScrollView, View } from "react-native";

/** Scrolls no further than it must to show a view and the line above it. */
export function scrollToShow(_scroller: ScrollView, view: View): void {
  if (!(view instanceof HTMLElement)) return;
  view.previousElementSibling?.scrollIntoView({ block: "nearest" });
  view.scrollIntoView({ block: "nearest" });
}
