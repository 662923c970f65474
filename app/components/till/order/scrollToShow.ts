import type { ScrollView, View } from "react-native";

/** Brings a view to the foot of its scroller, so that the line above it shows too. */
export function scrollToShow(scroller: ScrollView, view: View): void {
  const frame = scroller.getNativeScrollRef();
  frame?.measure((_x, _y, _width, frameHeight) => {
    view.measureLayout(frame, (_left, top, _viewWidth, height) => {
      scroller.scrollTo({ y: Math.max(0, top + height - frameHeight), animated: false });
    });
  });
}
