import { useEffect, useState } from "react";
import type { ViewStyle } from "react-native";
import { styles } from "./Buttons.styles";

export const DOUBLE_TAP_MS = 400;

/**
 * The second half of a double tap must not press whatever appears under the finger. This gives a
 * style that lets no touch in, for a moment after mounting and after each change of `occasion`.
 */
export function useDoubleTapGuard(occasion = 0): ViewStyle | undefined {
  const [passed, setPassed] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setPassed(occasion), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [occasion]);
  return passed === occasion ? undefined : styles.untouchable;
}
