import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { ProblemCallout } from "@/components/callout";
import { Page } from "@/components/page";
import { LoadingState } from "@/components/states";
import { useSignOut } from "../api/sign-in";

/** Signing out is a page, so that a form with unsaved work asks its question before the session ends. */
export function SignOutPage() {
  const { t } = useTranslation();
  const { mutate: signOut, error } = useSignOut();

  useEffect(() => signOut(), [signOut]);

  if (!error) return <LoadingState />;
  return (
    <Page title={t("signIn.signOut")} actions={<Button onClick={() => signOut()}>{t("common.retry")}</Button>}>
      <ProblemCallout error={error} />
    </Page>
  );
}
