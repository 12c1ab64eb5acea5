import { useFormContext, useFormState } from "react-hook-form";

export function useFieldError(name: string): string | undefined {
  const { getFieldState } = useFormContext();
  return getFieldState(name, useFormState({ name })).error?.message;
}
