import { IMAGE_MAX_BYTES } from "@machiayumi/contract/admin/content";
import { Trash2 } from "lucide-react";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Callout, ProblemCallout } from "@/components/callout";
import { FilePicker } from "@/components/file-picker";
import { FieldError } from "@/components/form/field";
import { useFieldError } from "@/components/form/use-field-error";
import { Panel } from "@/components/panel";
import { useUploadPicture } from "../../api/changes";

type Pictures = Partial<Record<"photoUrl" | "imageUrl", string>>;

export function PicturePanel({ name, hint, optional }: { name: keyof Pictures; hint?: string; optional?: boolean }) {
  const { t } = useTranslation();
  const { setValue, control } = useFormContext<Pictures>();
  // Watched by its name, a removed picture would read as the one that the form opened with.
  const path = useWatch({ control })[name];
  const error = useFieldError(name);
  const upload = useUploadPicture();
  const [tooLarge, setTooLarge] = useState(false);

  const setPath = (next?: string) => setValue(name, next, { shouldDirty: true, shouldValidate: true });

  function pick(file: File) {
    const fits = file.size <= IMAGE_MAX_BYTES;
    setTooLarge(!fits);
    if (fits) upload.mutate(file, { onSuccess: (uploaded) => setPath(uploaded) });
  }

  return (
    <Panel title={t(`content.fields.${name}`)} description={hint ?? t("content.picture.privacy")}>
      {path && (
        <img src={path} alt={t(`content.fields.${name}`)} className="h-64 w-full rounded-lg bg-sunken object-contain" />
      )}
      <FilePicker
        label={path ? t("content.picture.replace") : t("content.picture.choose")}
        hint={t("content.picture.limits")}
        accept="image/jpeg,image/png,image/webp"
        busy={upload.isPending}
        onPick={pick}
      />
      {tooLarge ? (
        <Callout tone="danger">{t("problems.body_too_large")}</Callout>
      ) : (
        <ProblemCallout error={upload.error} />
      )}
      <FieldError error={error} />
      {path && optional && (
        <Button variant="quietDanger" icon={Trash2} className="self-start" onClick={() => setPath()}>
          {t("content.picture.remove")}
        </Button>
      )}
    </Panel>
  );
}
