import type { Language } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { dateFormats } from "@/utils/format";

export function useLanguage(): Language {
  return useTranslation().i18n.language === "en" ? "en" : "ja";
}

export function useDateFormats() {
  return dateFormats(useLanguage());
}
