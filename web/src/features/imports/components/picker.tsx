import { Select } from "@/components/form/controls";
import { Field, type FieldTexts } from "@/components/form/field";

interface Props extends FieldTexts {
  error?: string;
  value: string | number;
  options: { value: string | number; label: string }[];
  onChange: (value: string) => void;
}

/** A labelled select that takes effect at once. */
export function Picker({ value, options, onChange, ...field }: Props) {
  return (
    <Field {...field}>
      {(control) => (
        <Select {...control} value={value} onChange={({ target }) => onChange(target.value)}>
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </Select>
      )}
    </Field>
  );
}
