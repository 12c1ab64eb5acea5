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
  const { t } = useTranslation();
  const id = useId();
  const notesId = useId();

  return (
    <div className="min-w-0">
      <div className="mb-1 flex flex-wrap items-baseline gap-x-2">
        <label htmlFor={id} className="font-bold">
          {label}
        </label>
        {optional && <span className="text-sm text-quiet">{t("common.optional")}</span>}
      </div>
      {children({ id, "aria-describedby": notesId, "aria-invalid": error !== undefined })}
      <div id={notesId} className="*:mt-1.5">
        <FieldError error={error} />
        {hint && <p className="text-sm text-quiet">{hint}</p>}
      </div>
    </div>
  );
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
