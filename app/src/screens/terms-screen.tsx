import terms from "@machiayumi/city/terms.json";
import { city, textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Screen } from "@/components/layout/screen";
import { useLanguage } from "@/hooks/display/use-language";

export function TermsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen title={t("settings.terms")}>
      {terms.map((section) => (
        <Panel key={section.title} title={textIn(language, section, "title")}>
          <Text>{textIn(language, section, "body")}</Text>
        </Panel>
      ))}
      <Panel title={t("settings.credits")}>
        <Text>{t("settings.creditsText", { map: city.mapAttribution })}</Text>
      </Panel>
    </Screen>
  );
}
