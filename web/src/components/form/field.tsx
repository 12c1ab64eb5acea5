import { CircleAlert } from "lucide-react";
import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { textForCode } from "@/lib/language";

export interface FieldTexts {
  label: string;
  hint?: string;
  optional?: boolean;
}

interface Props extends FieldTexts {
  error?: string;
  children: (control: { id: string; "aria-describedby": string; "aria-invalid": boolean }) => ReactNode;
}

/** Ties a label, a hint and an error to one control. */
export function Field({ label, hint, optional = false, error, children }: Props) {
  const id = useId();
  const notesId = useId();

  return (
    <div className="min-w-0">
      <div className="mb-1">
        <label htmlFor={id} className="font-bold">
          {label}
        </label>
        {optional && <OptionalMark />}
      </div>
      {children({ id, "aria-describedby": notesId, "aria-invalid": error !== undefined })}
      <div id={notesId} className="*:mt-1.5">
        <FieldError error={error} />
        {hint && <p className="text-sm text-quiet">{hint}</p>}
      </div>
    </div>
  );
}

/** Several controls under one label. */
export function FieldGroup({
  label,
  optional,
  error,
  children,
}: Omit<Props, "children" | "hint"> & { children: ReactNode }) {
  return (
    <fieldset className="flex min-w-0 flex-col gap-2">
      <legend className="mb-1 font-bold">
        {label}
        {optional && <OptionalMark />}
      </legend>
      {children}
      <FieldError error={error} />
    </fieldset>
  );
}

function OptionalMark() {
  const { t } = useTranslation();
  return <span className="ml-2 inline-block text-sm font-normal text-quiet">{t("common.optional")}</span>;
}

export function FieldError({ error }: { error: string | undefined }) {
  if (error === undefined) return null;

  return (
    <p role="alert" className="flex gap-1.5 text-sm font-bold text-danger">
      <CircleAlert className="mt-0.5 size-4" />
      {textForCode("validation", error) ?? error}
    </p>
  );
}
