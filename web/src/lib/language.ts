import type { Language } from "@machiayumi/contract";
import i18next from "i18next";
import { useTranslation } from "react-i18next";

export const LANGUAGE_NAMES: Record<Language, string> = { ja: "日本語", en: "English" };

const STORAGE_KEY = "machiayumi.language";

function languageOf(tag: string): Language {
  return tag.startsWith("ja") ? "ja" : "en";
}

export function preferredLanguage(): Language {
  return languageOf(localStorage.getItem(STORAGE_KEY) ?? navigator.language);
}

export function chooseLanguage(language: Language) {
  localStorage.setItem(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}

/** The text for a code that arrives at run time, if the locale files have one. */
export function textForCode(table: "problems" | "validation", code: string): string | undefined {
  const text: unknown = i18next.getResource(i18next.language, "translation", `${table}.${code}`);
  return typeof text === "string" ? text : undefined;
}
