import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { sessionQuery, SignedInEditor } from "@/api/session";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Loaded } from "@/components/states";
import { startAfresh } from "../api/sign-in";
import { SignInForm } from "./sign-in-form";
import { SignInPage } from "./sign-in-page";

/** Shows its children to an editor and the sign-in page to anyone else, at the same address. */
export function SessionGate({ children }: { children: ReactNode }) {
  return (
    <Loaded query={useQuery(sessionQuery)}>
      {(session) =>
        session ? (
          <SignedInEditor value={session.editor}>
            {children}
            {session.expired && <SignInAgain email={session.editor.email} />}
          </SignedInEditor>
        ) : (
          <SignInPage />
        )
      }
    </Loaded>
  );
}

function SignInAgain({ email }: { email: string }) {
  const { t } = useTranslation();

  return (
    <Dialog title={t("signIn.expired")} description={t("signIn.expiredHint")}>
      <SignInForm fixedEmail={email} />
      <Button variant="quiet" onClick={startAfresh}>
        {t("signIn.someoneElse")}
      </Button>
    </Dialog>
  );
}
