import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { FieldFrame, type FieldLabels } from "@/components/common/FieldFrame";
import { FieldOpener } from "@/components/common/FieldOpener";
import { Sheet } from "@/components/common/Sheet";
import { ChoiceList, type ChoiceListProps } from "./ChoiceList";

const NAMED = 2;

/** A field that opens a searchable list, for choosing among products and the like. */
export function SearchField({
  options,
  value,
  onChange,
  single,
  ...labels
}: ChoiceListProps & FieldLabels): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const names = value
    .slice(0, NAMED)
    .flatMap((id) => options.find((option) => option.value === id)?.label ?? []);
  const more = value.length - names.length;
  const text =
    names.length === 0
      ? `${more} chosen`
      : names.join(", ") + (more > 0 ? ` and ${more} more` : "");
  return (
    <FieldFrame {...labels}>
      <FieldOpener
        label={labels.label}
        text={value.length > 0 ? text : undefined}
        icon="search-outline"
        invalid={!!labels.error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          tall
          title={labels.label}
          onClose={close}
          footer={
            !single && (
              <ActionButton label="Done" weight="filled" size="medium" grow onPress={close} />
            )
          }
        >
          <ChoiceList
            {...{ options, value, single }}
            onChange={(next) => {
              onChange(next);
              if (single) close();
            }}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
