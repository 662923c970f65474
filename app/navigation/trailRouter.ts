import type { NavigationAction, Router, TabNavigationState } from "@react-navigation/native";
import type { RouteName, Routes } from "./routes";
import { extendTrail, isPassing, type Step } from "./trail";

type State = TabNavigationState<Routes>;
type Entry = State["history"][number];

const named = (entry: Entry, { routes }: State): Entry & Step =>
  ({ ...entry, name: routes.find((route) => route.key === entry.key)?.name }) as Entry & Step;

/** Gives the screen in view one more place in the history, for a step within it. */
export const STEP_IN = { type: "STEP_IN" } as const;

/** How many times Back stays on the screen in view. */
export function stepsIn({ history }: State): number {
  const key = history.at(-1)?.key;
  return history.length - 2 - history.findLastIndex((entry) => entry.key !== key);
}

/** Has the tab router keep its history by `extendTrail`, and go Back to `home` from a sale opened by its address. */
export function trailRouter<Action extends NavigationAction>(
  tabs: Router<State, Action>,
  home: RouteName,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (action.type === STEP_IN.type)
        return { ...state, history: [...state.history, ...state.history.slice(-1)] };
      const next = tabs.getStateForAction(state, action, options) as State | null;
      if (!next && action.type === "GO_BACK") {
        const index = state.routeNames.indexOf(home);
        const route = state.routes[index];
        if (!route || !isPassing(state.routeNames[state.index])) return null;
        return { ...state, index, history: [{ type: "route", key: route.key }] };
      }
      const arrived = next?.history?.at(-1);
      if (!next || !arrived || (action.type !== "NAVIGATE" && action.type !== "JUMP_TO"))
        return next;
      const trail = state.history.map((entry) => named(entry, state));
      return { ...next, history: extendTrail(trail, named(arrived, next)) };
    },
  };
}
