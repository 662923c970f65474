import { LIMITS } from "@tillhouse/core/limits";
import type { ReactElement } from "react";
import { toggled } from "@tillhouse/core/collections";
import { Chip } from "@/components/common/Chip";
import { DateField } from "@/components/common/DateField";
import { FieldFrame } from "@/components/common/FieldFrame";
import { Row } from "@/components/common/Flex";
import { GlyphButton } from "@/components/common/GlyphButton";
import { MoneyField } from "@/components/common/MoneyField";
import { NumberField } from "@/components/common/NumberField";
import { PickerField } from "@/components/common/PickerField";
import { Segments } from "@/components/common/Segments";
import { SwitchField } from "@/components/common/SwitchField";
import { TextField } from "@/components/common/TextField";
import { TimeField } from "@/components/common/TimeField";
import { errorsWithin } from "./fieldErrors";
import type { InputField } from "./fields";
import { styles } from "./FormFields.styles";
import { SearchField } from "./SearchField";
import type { Form } from "./useForm";

interface FieldInputProps<Values> {
  field: InputField<Values>;
  form: Form<Values>;
  /** Enter in a one-line field. */
  onSubmit: () => void;
}

export function FieldInput<Values>({
  field,
  form,
  onSubmit,
}: FieldInputProps<Values>): ReactElement {
  const { name, label, hint } = field;
  // `InputField` has already matched each kind of field to the type of its value.
  const held = <Value,>(): Value => form.values[name as keyof Values] as Value;
  const onChange = (value: unknown): void => form.change(name, value);
  const within = errorsWithin(form.errors, name);
  const labels = { label, hint, error: form.errors[name] ?? Object.values(within)[0] };

  switch (field.kind) {
    case "text":
      return (
        <TextField
          {...labels}
          maxLength={field.input?.multiline ? LIMITS.textLength : LIMITS.nameLength}
          onSubmitEditing={field.input?.multiline ? undefined : onSubmit}
          {...field.input}
          value={held<string | null>() ?? ""}
          onChange={onChange}
        />
      );
    case "money":
    case "number": {
      const Figure = field.kind === "money" ? MoneyField : NumberField;
      return (
        <Figure
          {...labels}
          {...field.input}
          suffix={field.suffix}
          signed={field.signed}
          value={held<number | null>() ?? null}
          onChange={onChange}
          onSubmitEditing={onSubmit}
        />
      );
    }
    case "switch":
      return <SwitchField {...labels} value={held<boolean>()} onChange={onChange} />;
    case "date":
    case "time": {
      const Moment = field.kind === "date" ? DateField : TimeField;
      const value = held<string | null>() ?? "";
      return (
        <Row top gap="none">
          <Moment {...labels} grow value={value} onChange={(next) => onChange(next || null)} />
          {!field.required && value !== "" && (
            <GlyphButton
              icon="close"
              label={`Clear ${label}`}
              weight="plain"
              style={styles.besideInput}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      );
    }
    case "picker":
      return (
        <PickerField
          {...labels}
          options={field.options}
          value={held<string>()}
          onChange={onChange}
        />
      );
    case "segments":
      return (
        <FieldFrame {...labels}>
          <Segments
            label={label}
            options={field.options}
            value={held<string>()}
            onChange={onChange}
          />
        </FieldFrame>
      );
    case "chips": {
      const chosen = held<(string | number)[] | null>() ?? [];
      return (
        <FieldFrame {...labels}>
          <Row wrap gap={6} role="group" aria-label={label}>
            {field.options.map((option) => (
              <Chip
                key={option.value}
                style={styles.chip}
                label={option.label}
                selected={chosen.includes(option.value)}
                onPress={() => onChange(toggled(chosen, option.value))}
              />
            ))}
          </Row>
        </FieldFrame>
      );
    }
    case "one": {
      const value = held<string | null>();
      return (
        <SearchField
          {...labels}
          single
          options={field.options}
          value={value ? [value] : []}
          onChange={([next]) => onChange(next ?? null)}
        />
      );
    }
    case "many":
      return (
        <SearchField
          {...labels}
          options={field.options}
          value={held<string[]>()}
          onChange={onChange}
        />
      );
    case "custom":
      return (
        <FieldFrame {...labels}>
          {field.render({ value: held<never>(), onChange, errors: within })}
        </FieldFrame>
      );
  }
}
