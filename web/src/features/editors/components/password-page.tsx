import { zodResolver } from "@hookform/resolvers/zod";
import { PASSWORD_MIN_LENGTH, passwordChangeSchema } from "@machiayumi/contract/admin/editors";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSignedInEditor } from "@/api/session";
import { Button } from "@/components/button";
import { ProblemCallout } from "@/components/callout";
import { TextField } from "@/components/form/fields";
import { Form } from "@/components/form/form";
import { Page } from "@/components/page";
import { Panel } from "@/components/panel";
import { useChangePassword } from "../api/editors";

const formSchema = passwordChangeSchema
  .extend({ repeated: passwordChangeSchema.shape.currentPassword })
  .refine(({ password, repeated }) => password === repeated, { path: ["repeated"], error: "passwords_differ" });

export function PasswordPage() {
  const { t } = useTranslation();
  const { email } = useSignedInEditor();
  const changing = useChangePassword();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: "", password: "", repeated: "" },
  });

  return (
    <Page title={t("shell.changePassword")} description={t("editors.own.description")}>
      <Panel className="max-w-xl">
        <Form form={form} onSubmit={(change) => changing.mutate(change, { onSuccess: () => form.reset() })}>
          {/* Tells a password manager whose password this is. */}
          <input hidden readOnly autoComplete="username" value={email} />
          <TextField
            name="currentPassword"
            type="password"
            autoComplete="current-password"
            label={t("editors.own.current")}
          />
          <TextField
            name="password"
            type="password"
            autoComplete="new-password"
            label={t("editors.own.next")}
            hint={t("editors.passwordRule", { length: PASSWORD_MIN_LENGTH })}
          />
          <TextField name="repeated" type="password" autoComplete="new-password" label={t("editors.own.repeated")} />
          <ProblemCallout error={changing.error} />
          <Button type="submit" variant="primary" busy={changing.isPending} className="self-end">
            {t("editors.own.submit")}
          </Button>
        </Form>
      </Panel>
    </Page>
  );
}
