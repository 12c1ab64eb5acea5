import type { ReactNode } from "react";
import { FormProvider, type FieldValues, type UseFormReturn } from "react-hook-form";

interface Props<Values extends FieldValues, Valid> {
  form: UseFormReturn<Values, unknown, Valid>;
  onSubmit: (values: Valid) => void;
  children: ReactNode;
}

export function Form<Values extends FieldValues, Valid>({ form, onSubmit, children }: Props<Values, Valid>) {
  const submit = form.handleSubmit((values) => onSubmit(values));

  return (
    <FormProvider {...form}>
      <form noValidate className="flex flex-col gap-4" onSubmit={(event) => void submit(event)}>
        {children}
      </form>
    </FormProvider>
  );
}
