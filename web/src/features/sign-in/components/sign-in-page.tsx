import { LANGUAGES } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { Brand } from "@/components/brand";
import { Segmented } from "@/components/segmented";
import { chooseLanguage, LANGUAGE_NAMES, useLanguage } from "@/lib/language";
import { SignInForm } from "./sign-in-form";
import { Townscape } from "./townscape";

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SignInPage() {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <div className="flex min-h-dvh flex-col lg:grid lg:grid-cols-2">
      <title>{`${t("common.backOffice")} | ${t("common.appName")}`}</title>
      <header className="flex flex-col bg-brand text-white">
        <div className="p-4 lg:p-12">
          <Brand />
          <div className="mt-[10vh] max-w-lg [word-break:auto-phrase] max-lg:hidden">
            <p className="text-4xl leading-snug font-bold">{t("signIn.tagline")}</p>
            <p className="mt-4 text-lg leading-relaxed text-on-brand-quiet">{t("signIn.introduction")}</p>
          </div>
        </div>
        <Townscape />
      </header>
      <main className="flex flex-1 flex-col items-center justify-center gap-6 p-3">
        <div className="flex w-full max-w-md flex-col gap-5 rounded-lg bg-panel p-5 sm:p-8">
          <h1 className="text-2xl font-bold">{t("signIn.title")}</h1>
          <SignInForm />
          <p className="text-sm leading-relaxed text-quiet">{t("signIn.forgotten")}</p>
        </div>
        <Segmented label={t("shell.language")} options={LANGUAGE_OPTIONS} value={language} onChange={chooseLanguage} />
      </main>
    </div>
  );
}
