import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { FieldInput } from "./FieldInput";
import type { Field } from "./fields";
import { styles } from "./FormFields.styles";
import type { Form } from "./useForm";

interface FormFieldsProps<Values> {
  form: Form<Values>;
  /** Some of the form's fields, for a form that is laid out in columns. */
  fields?: readonly Field<Values>[];
  onSubmit: () => void;
}

export function FormFields<Values>({
  form,
  fields,
  onSubmit,
}: FormFieldsProps<Values>): ReactElement {
  return (
    <View style={styles.grid}>
      {(fields ?? form.fields).map((field, index) => {
        if (!field) return null;
        if (field.kind === "note") {
          return (
            <View key={index} style={styles.whole}>
              {typeof field.content === "string" ? (
                <AppText variant="small" tone="muted">
                  {field.content}
                </AppText>
              ) : (
                field.content
              )}
            </View>
          );
        }
        if (field.kind === "heading") {
          return (
            <AppText
              key={index}
              variant="caption"
              style={[styles.whole, index > 0 && styles.heading]}
            >
              {field.label}
            </AppText>
          );
        }
        return (
          <View key={field.name} style={field.half ? styles.half : styles.whole}>
            <FieldInput field={field} form={form} onSubmit={onSubmit} />
          </View>
        );
      })}
    </View>
  );
}
