import type { RouteName } from "./routes";

/** A place that Back can return to. */
export interface Step {
  name: RouteName;
  params?: { section?: string } | undefined;
}

/** Steps within one sale. Once it is left, Back should not reopen them. */
export const isPassing = (name: RouteName | undefined): boolean =>
  name === "Pay" || name === "Split" || name === "Bill";

/** A till runs for days, and browsers keep only 50 entries. */
export const LONGEST_TRAIL = 48;

const samePlace = (a: Step, b: Step): boolean =>
  a.name === b.name && a.params?.section === b.params?.section;

/** Where Back leads after going to `next`. */
export function extendTrail<S extends Step>(trail: readonly S[], next: S): S[] {
  const lastMain = trail.findLastIndex((step) => !isPassing(step.name));
  const revisited = trail.findIndex((step, index) => index >= lastMain && samePlace(step, next));
  const keep = revisited >= 0 ? revisited : isPassing(next.name) ? Infinity : lastMain + 1;
  const extended = [...trail.slice(0, keep), next];
  return extended.length > LONGEST_TRAIL ? extended.slice(LONGEST_TRAIL / 2) : extended;
}
