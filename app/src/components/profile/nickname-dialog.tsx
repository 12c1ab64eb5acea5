import { NICKNAME_MAX_LENGTH } from "@machiayumi/contract";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ConfirmDialog, DiscardDialog } from "@/components/dialog/confirm-dialog";
import { TextField } from "@/components/form/text-field";
import { useNicknameForm } from "@/hooks/profile/use-nickname-form";
import { useChangeProfile, useProfile } from "@/hooks/profile/use-profile";

export function NicknameDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, errorText } = useNicknameForm({ initial: useProfile().nickname });
  const { isDirty } = useFormState({ control });
  const changeProfile = useChangeProfile();
  const [leaving, setLeaving] = useState(false);
  const save = () => void handleSubmit((change) => changeProfile.mutate(change, { onSuccess: onClose }))();

  if (leaving) return <DiscardDialog onDiscard={onClose} onKeep={() => setLeaving(false)} />;
  return (
    <ConfirmDialog
      title={t("settings.nickname.change")}
      confirm={{ label: t("common.save"), onPress: save }}
      onCancel={isDirty ? () => setLeaving(true) : onClose}
    >
      <TextField
        control={control}
        name="nickname"
        label={t("settings.nickname.label")}
        hint={t("settings.nickname.hint", { max: NICKNAME_MAX_LENGTH })}
        errorText={errorText}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </ConfirmDialog>
  );
}
