import type { ComponentProps } from "react";
import { useFormContext } from "react-hook-form";
import { typedNumber } from "@/lib/typed-number";
import { Input, Select, TextArea } from "./controls";
import { Field, type FieldTexts } from "./field";
import { useFieldError } from "./use-field-error";

/** These fields find their value and their error by `name` in the <Form> around them. */
type Props<Tag extends "input" | "textarea" | "select"> = ComponentProps<Tag> & FieldTexts & { name: string };

export function TextField({ name, label, hint, optional, ...input }: Props<"input">) {
  const { register } = useFormContext();

  return (
    <Field label={label} hint={hint} optional={optional} error={useFieldError(name)}>
      {(control) => <Input {...input} {...control} {...register(name)} />}
    </Field>
  );
}

export function TextAreaField({ name, label, hint, optional, ...area }: Props<"textarea">) {
  const { register } = useFormContext();

  return (
    <Field label={label} hint={hint} optional={optional} error={useFieldError(name)}>
      {(control) => <TextArea {...area} {...control} {...register(name)} />}
    </Field>
  );
}

export function SelectField({ name, label, hint, optional, ...select }: Props<"select">) {
  const { register } = useFormContext();

  return (
    <Field label={label} hint={hint} optional={optional} error={useFieldError(name)}>
      {(control) => <Select {...select} {...control} {...register(name)} />}
    </Field>
  );
}

export function NumberField({ name, unit, ...texts }: FieldTexts & { name: string; unit?: string }) {
  const { register } = useFormContext();

  return (
    <Field {...texts} error={useFieldError(name)}>
      {(control) => (
        <div className="flex items-center gap-2">
          <Input
            inputMode="decimal"
            className="max-w-64"
            {...control}
            {...register(name, { setValueAs: typedNumber })}
          />
          {unit && <span className="shrink-0 text-quiet">{unit}</span>}
        </div>
      )}
    </Field>
  );
}
