import type { Language } from "@machiayumi/contract";
import { createInstance } from "i18next";
import { textsIn } from "./texts";

function createTranslator(language: Language) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: textsIn(language) } },
    initAsync: false,
    // React Native shows text as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** One per language. Screens get theirs from `useTranslation`; work with no screen takes one from here. */
export const TRANSLATORS = { ja: createTranslator("ja"), en: createTranslator("en") };
