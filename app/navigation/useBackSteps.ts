import { useEffect, useEffectEvent } from "react";
import { useAppNavigation } from "./routes";
import { STEP_IN, stepsIn } from "./trailRouter";

/**
 * For a screen that is `depth` steps into itself. Each step gets a place in the history, so that a
 * browser's Back and Android's retrace them before they leave the screen.
 */
export function useBackSteps(depth: number, onBack: (depth: number) => void): void {
  const navigation = useAppNavigation();
  const backTo = useEffectEvent(onBack);
  useEffect(() => {
    const held = (): number => stepsIn(navigation.getState());
    const catchUp = (): void => {
      if (!navigation.isFocused()) return;
      if (held() < depth) navigation.dispatch(STEP_IN);
      else if (held() > depth) navigation.goBack();
    };
    // A browser's history gains one entry for changes made together, so each has a task of its own.
    let timer = setTimeout(catchUp);
    let before = held();
    const stopListening = navigation.addListener("state", () => {
      const now = held();
      clearTimeout(timer);
      timer = setTimeout(catchUp);
      if (navigation.isFocused() && now < Math.min(before, depth)) backTo(now);
      before = now;
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [depth, navigation]);
}
