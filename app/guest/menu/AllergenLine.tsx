import { allergenList, type AllergenRecord, knownAllergens } from "@tillhouse/core/menu/allergens";
import type { ModifierOption } from "@tillhouse/core/menu/types";
import type { ReactElement } from "react";
import { AppText } from "@/components/common/AppText";

interface AllergenLineProps {
  record: AllergenRecord;
  options: readonly ModifierOption[];
}

export function AllergenLine({ record, options }: AllergenLineProps): ReactElement {
  const known = allergenList(knownAllergens(record, options)).toLowerCase();
  if (record === null) {
    return (
      <AppText variant="label" tone="warning">
        Allergens not recorded: please ask{known && `. Contains at least ${known}`}
      </AppText>
    );
  }
  return (
    <AppText variant="small" tone="muted">
      {known ? `Contains ${known}` : "None of the 14 allergens"}
    </AppText>
  );
}
