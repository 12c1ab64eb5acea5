import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { preferredLanguage } from "@/lib/language";
import { en } from "./locales/en";
import { ja } from "./locales/ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export async function startTranslations() {
  i18next.on("languageChanged", (language) => {
    document.documentElement.lang = language;
  });
  await i18next.use(initReactI18next).init({
    lng: preferredLanguage(),
    resources: { ja: { translation: ja }, en: { translation: en } },
    // English has no word for Japanese counters such as 人 and 件.
    returnEmptyString: true,
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
}
