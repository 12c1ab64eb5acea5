import { zodResolver } from "@hookform/resolvers/zod";
import { credentialsSchema } from "@machiayumi/contract/admin/editors";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { ProblemCallout } from "@/components/callout";
import { TextField } from "@/components/form/fields";
import { Form } from "@/components/form/form";
import { useSignIn } from "../api/sign-in";

export function SignInForm({ fixedEmail }: { fixedEmail?: string }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: fixedEmail ?? "", password: "" },
  });

  return (
    <Form form={form} onSubmit={signIn.mutate}>
      <TextField name="email" type="email" autoComplete="username" label={t("signIn.email")} readOnly={!!fixedEmail} />
      <TextField
        name="password"
        type="password"
        autoComplete="current-password"
        label={t("signIn.password")}
        autoFocus={!!fixedEmail}
      />
      <ProblemCallout error={signIn.error} />
      <Button type="submit" variant="primary" busy={signIn.isPending} className="mt-2">
        {t("signIn.submit")}
      </Button>
    </Form>
  );
}
