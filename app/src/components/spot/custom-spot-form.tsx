import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DiscardDialog } from "@/components/dialog/confirm-dialog";
import { Sheet } from "@/components/dialog/sheet";
import { Button } from "@/components/form/button";
import { TextField } from "@/components/form/text-field";
import { customSpotFieldsSchema, fieldErrorSchema, MAX_LENGTHS, saveCustomSpot } from "@/domain/map/custom-spots";
import { useAction } from "@/hooks/session/use-action";
import type { CustomSpot } from "@/storage/custom-spots";
import { IconPicker } from "./icon-picker";
import { LimitDialog } from "./limit-dialog";

interface Props {
  title: string;
  spot: CustomSpot;
  onClose: () => void;
  /** Called in place of `onClose` once the spot is stored. */
  onSaved?: () => void;
}

export function CustomSpotForm({ title, spot, onClose, onSaved }: Props) {
  const { t } = useTranslation();
  const { icon, name, note } = spot;
  const { control, handleSubmit } = useForm({
    defaultValues: { icon, name, note },
    resolver: zodResolver(customSpotFieldsSchema),
  });
  const { isDirty } = useFormState({ control });
  const [leaving, setLeaving] = useState(false);
  const save = useAction(saveCustomSpot);

  function finish(isStored: boolean) {
    if (isStored) (onSaved ?? onClose)();
  }
  const submit = () => void handleSubmit((fields) => save.mutate({ ...spot, ...fields }, { onSuccess: finish }))();
  const textField = (field: keyof typeof MAX_LENGTHS) => ({
    control,
    name: field,
    label: t(`map.custom.${field}`),
    hint: t(`map.custom.${field}Hint`, { max: MAX_LENGTHS[field] }),
    errorText: (code: string) => t(`map.custom.errors.${fieldErrorSchema.parse(code)}`, { max: MAX_LENGTHS[field] }),
  });

  if (leaving) return <DiscardDialog onDiscard={onClose} onKeep={() => setLeaving(false)} />;
  if (save.data === false) return <LimitDialog onClose={save.reset} />;
  return (
    <Sheet title={title} onClose={isDirty ? () => setLeaving(true) : onClose}>
      <Controller
        control={control}
        name="icon"
        render={({ field }) => <IconPicker value={field.value} onChange={field.onChange} />}
      />
      <TextField {...textField("name")} returnKeyType="done" />
      <TextField {...textField("note")} multiline />
      <Button label={t("common.save")} busy={save.isPending} onPress={submit} />
    </Sheet>
  );
}
