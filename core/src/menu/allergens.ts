export const ALLERGEN_NAMES = {
  celery: "Celery",
  gluten: "Gluten",
  crustaceans: "Crustaceans",
  eggs: "Eggs",
  fish: "Fish",
  lupin: "Lupin",
  milk: "Milk",
  molluscs: "Molluscs",
  mustard: "Mustard",
  nuts: "Tree nuts",
  peanuts: "Peanuts",
  sesame: "Sesame",
  soya: "Soya",
  sulphites: "Sulphites",
} as const;

export type Allergen = keyof typeof ALLERGEN_NAMES;
export const ALLERGENS = Object.keys(ALLERGEN_NAMES) as [Allergen, ...Allergen[]];

/** `null` is "not recorded", which must never read as the empty list's "none". */
export type AllergenRecord = Allergen[] | null;

/** What is known to be in a product with these options. It is not all, if its record is `null`. */
export const knownAllergens = (
  record: AllergenRecord,
  options: readonly { allergens: readonly Allergen[] }[],
): Allergen[] =>
  ALLERGENS.filter(
    (each) => record?.includes(each) || options.some(({ allergens }) => allergens.includes(each)),
  );

export const allergenList = (allergens: readonly Allergen[]): string =>
  allergens.map((allergen) => ALLERGEN_NAMES[allergen]).join(", ");
