import { zodResolver } from "@hookform/resolvers/zod";
import { ENTRY_FIELD_ERRORS, ENTRY_FIELD_MAX_LENGTH, entryFieldSchema, isKnownEntryField } from "@machiayumi/contract";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

const errorCodeSchema = z.enum(ENTRY_FIELD_ERRORS);

/** One checked answer, in the form in which it will be sent. */
export interface Answer {
  field: string;
  label: string;
  value: string;
}

// A question can hold dots and brackets, which the form library would read as a path.
const inputNameOf = (field: string) => `field_${Array.from(field, (letter) => letter.codePointAt(0)).join("_")}`;

/** The form for a campaign's `entryFormFields`. What was typed is kept if staff change them meanwhile. */
export function useEntryForm(fields: string[]) {
  const { t } = useTranslation();
  const inputs = fields.map((field) => ({
    field,
    name: inputNameOf(field),
    label: isKnownEntryField(field) ? t(`entry.fields.${field}.label`) : field,
  }));
  const schemas = inputs.map(({ field, name }) => [name, entryFieldSchema(field).prefault("")] as const);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: Object.fromEntries(inputs.map(({ name }) => [name, ""])),
    resolver: zodResolver(z.object(Object.fromEntries(schemas))),
  });
  const { isDirty } = useFormState({ control });

  function check(onValid: (answers: Answer[]) => void) {
    void handleSubmit((values) => onValid(inputs.map((input) => ({ ...input, value: values[input.name] ?? "" }))))();
  }

  const errorText = (code: string) => t(`entry.errors.${errorCodeSchema.parse(code)}`, { max: ENTRY_FIELD_MAX_LENGTH });
  return { inputs, control, isDirty, setFocus, check, errorText };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
