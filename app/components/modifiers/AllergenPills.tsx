import {
  type Allergen,
  ALLERGEN_NAMES,
  type AllergenRecord,
  knownAllergens,
} from "@tillhouse/core/menu/allergens";
import type { ModifierOption } from "@tillhouse/core/menu/types";
import type { ReactElement } from "react";
import { Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";

interface AllergenPillsProps {
  record: AllergenRecord;
  options: readonly ModifierOption[];
  avoided: readonly Allergen[];
}

export function AllergenPills({ record, options, avoided }: AllergenPillsProps): ReactElement {
  const known = knownAllergens(record, options);
  return (
    <Row wrap gap="xs" role="group" aria-label="Allergens">
      {record === null && (
        <Pill tone="bad" icon="help-circle-outline" label="Allergens not recorded" />
      )}
      {record !== null && known.length === 0 && <Pill label="None of the 14 allergens" />}
      {known.map((allergen) => (
        <Pill
          key={allergen}
          label={ALLERGEN_NAMES[allergen]}
          tone={avoided.includes(allergen) ? "bad" : "warning"}
          icon={avoided.includes(allergen) ? "warning" : undefined}
        />
      ))}
    </Row>
  );
}
