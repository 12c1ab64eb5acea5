import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { useSession } from "@/hooks/session/use-session";

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListRow icon="copyright" label={t("settings.terms")} onPress={() => navigation.navigate("Terms")} />
      <ListRow icon="shield-lock-outline" label={t("privacy.title")} onPress={() => navigation.navigate("Privacy")} />
    </>
  );
}

export function AboutLinks() {
  const { t } = useTranslation();
  const { system } = useSession();
  return (
    <Panel title={t("settings.about")}>
      <LegalLinks />
      <ListRow icon="information-outline" label={t("settings.version")} value={system.appVersion} />
    </Panel>
  );
}
