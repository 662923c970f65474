import type { ReactElement } from "react";
import { ChipRow } from "@/components/common/ChipRow";
import type { Choice } from "@/components/common/choices";
import { useCategories } from "./useMenuRecords";

export const EVERY_CATEGORY = "all";

interface CategoryChipsProps {
  value: string;
  onChange: (value: string) => void;
  /** Chips after the categories. */
  others?: Choice<string>[];
}

export function CategoryChips({ others = [], ...choice }: CategoryChipsProps): ReactElement {
  const categories = useCategories().filter(({ active }) => active);
  const options = [
    { value: EVERY_CATEGORY, label: "All" },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
    ...others,
  ];
  return <ChipRow label="Categories" options={options} {...choice} />;
}
