import { zodResolver } from "@hookform/resolvers/zod";
import {
  newEditorSchema,
  PASSWORD_MIN_LENGTH,
  passwordResetSchema,
  type Editor,
} from "@machiayumi/contract/admin/editors";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/form/fields";
import { FormDialog } from "@/components/form/form-dialog";
import { useAddEditor, useResetPassword } from "../api/editors";

export function AddEditorDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(newEditorSchema),
    defaultValues: { name: "", email: "", password: "" },
  });
  const adding = useAddEditor();

  return (
    <FormDialog
      title={t("editors.add")}
      description={t("editors.addHint")}
      submitLabel={t("common.save")}
      form={form}
      mutation={adding}
      onClose={onClose}
    >
      <TextField name="name" autoComplete="off" label={t("editors.name")} />
      <TextField name="email" type="email" autoComplete="off" label={t("editors.email")} />
      <ColleaguePasswordField label={t("editors.firstPassword")} />
    </FormDialog>
  );
}

export function ResetPasswordDialog({ editor, onClose }: { editor: Editor; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(passwordResetSchema), defaultValues: { password: "" } });
  const resetting = useResetPassword(editor);

  return (
    <FormDialog
      title={t("editors.resetFor", { name: editor.name })}
      description={t("editors.resetHint")}
      submitLabel={t("editors.reset")}
      form={form}
      mutation={resetting}
      onClose={onClose}
    >
      <ColleaguePasswordField label={t("editors.own.next")} />
    </FormDialog>
  );
}

/** In plain view, because it has to be passed on, and the browser must not save it as the typist's own. */
function ColleaguePasswordField({ label }: { label: string }) {
  const { t } = useTranslation();
  const hint = t("editors.passwordRule", { length: PASSWORD_MIN_LENGTH });
  return (
    <TextField name="password" autoComplete="off" autoCapitalize="none" spellCheck={false} label={label} hint={hint} />
  );
}
