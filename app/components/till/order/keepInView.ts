import { createContext, use, useLayoutEffect, useRef, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import { scrollToShow } from "./scrollToShow";

export const ScrollerContext = createContext<RefObject<ScrollView | null> | null>(null);

/** Scrolls the order to a line's buttons whenever `line` changes. */
export function useKeptInView(line: object): RefObject<View | null> {
  const scroller = use(ScrollerContext);
  const buttons = useRef<View>(null);
  useLayoutEffect(() => {
    const frame = requestAnimationFrame(() => {
      if (scroller?.current && buttons.current) scrollToShow(scroller.current, buttons.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [scroller, line]);
  return buttons;
}
