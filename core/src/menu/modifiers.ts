import type { ModifierGroup, ModifierOption } from "./types";

export interface ModifierChoice {
  groupId: string;
  name: string;
}

/** The fewest choices that let a line through. */
export const fewestChoices = (group: ModifierGroup): number =>
  group.required ? Math.max(1, group.min) : 0;

/** Why this many choices will not do, or `null`. An optional group's minimum binds once it is used. */
export function choiceProblem(group: ModifierGroup, count: number): string | null {
  const fewest = count > 0 ? group.min : fewestChoices(group);
  if (count < fewest)
    return `Choose ${fewest === 1 ? "one" : `at least ${fewest}`} for ${group.name}.`;
  if (count > group.max) return `Choose no more than ${group.max} for ${group.name}.`;
  return null;
}

export const defaultOptions = (group: ModifierGroup): ModifierOption[] =>
  group.options.filter((option) => option.isDefault);

export const defaultChoices = (groups: readonly ModifierGroup[]): ModifierChoice[] =>
  groups.flatMap((group) => defaultOptions(group).map(({ name }) => ({ groupId: group.id, name })));
