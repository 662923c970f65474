import { ALLERGEN_NAMES, ALLERGENS, type Allergen, type AllergenRecord } from "../menu/allergens";
import type { ModifierOption } from "../menu/types";

type Adding = Pick<ModifierOption, "allergens">;

/** What is known to be in a product with these options. It is not all, if its record is `null`. */
export const knownAllergens = (record: AllergenRecord, options: readonly Adding[]): Allergen[] =>
  ALLERGENS.filter(
    (each) => record?.includes(each) || options.some(({ allergens }) => allergens.includes(each)),
  );

export const allergenList = (allergens: readonly Allergen[]): string =>
  allergens.map((allergen) => ALLERGEN_NAMES[allergen]).join(", ");

export const NOT_RECORDED = "Not recorded";

/** Why a guest who avoids these cannot have it, or `null`. What is not recorded is never safe. */
export function whyUnsuitable(
  record: AllergenRecord,
  options: readonly Adding[],
  avoided: readonly Allergen[],
): string | null {
  if (avoided.length === 0) return null;
  const found = knownAllergens(record, options).filter((each) => avoided.includes(each));
  if (found.length > 0) return allergenList(found);
  return record === null ? NOT_RECORDED : null;
}

export const soundsLikeAllergy = (note: string): boolean =>
  /allerg|intoleran|co?eliac|anaphyla/i.test(note);

/** Says that it is an allergy in words, since red alone would not. */
export const noteText = ({ note, allergy }: { note: string; allergy: boolean }): string =>
  allergy && !/^allergy/i.test(note) ? ["Allergy", note].filter(Boolean).join(": ") : note;
