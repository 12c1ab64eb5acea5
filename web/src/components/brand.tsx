import { city, textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { logoUrl } from "@/config/logo";
import { useLanguage } from "@/lib/language";

/** The logo and names, for an indigo ground. */
export function Brand() {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <div className="flex items-center gap-3 text-white">
      <img src={logoUrl} alt="" className="size-10 rounded-lg ring-1 ring-white/30" />
      <p className="leading-tight">
        <span className="block text-lg leading-tight font-bold">{t("common.appName")}</span>
        <span className="text-sm text-on-brand-quiet">{textIn(language, city, "name")}</span>
      </p>
    </div>
  );
}
