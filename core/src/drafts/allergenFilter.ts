import {
  type Allergen,
  allergenList,
  type AllergenRecord,
  knownAllergens,
} from "../menu/allergens";
import type { ModifierOption } from "../menu/types";

export const NOT_RECORDED = "Not recorded";

/** Why a guest who avoids these cannot have it, or `null`. What is not recorded is never safe. */
export function whyUnsuitable(
  record: AllergenRecord,
  options: readonly Pick<ModifierOption, "allergens">[],
  avoided: readonly Allergen[],
): string | null {
  if (avoided.length === 0) return null;
  const found = knownAllergens(record, options).filter((each) => avoided.includes(each));
  if (found.length > 0) return allergenList(found);
  return record === null ? NOT_RECORDED : null;
}
