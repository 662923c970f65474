import { ALLERGEN_NAMES, ALLERGENS, type Allergen } from "@tillhouse/core/menu/allergens";
import type { Choice } from "@/components/common/choices";

export const ALLERGEN_CHOICES: Choice<Allergen>[] = ALLERGENS.map((value) => ({
  value,
  label: ALLERGEN_NAMES[value],
}));
