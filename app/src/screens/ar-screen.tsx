import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ObstacleBanners } from "@/components/ar/access-notes";
import { PlaceFinder } from "@/components/ar/place-finder";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { Screen } from "@/components/layout/screen";
import { useArAccess } from "@/hooks/ar/use-ar-access";
import { useArPlaces } from "@/hooks/ar/use-ar-places";
import { useRefresh } from "@/hooks/session/use-sync";

export function ArScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useArAccess();
  const places = useArPlaces(access);
  const refresh = useRefresh();
  if (!places || !access.isChecked) return <Screen />;

  return (
    <Screen refresh={refresh}>
      <ObstacleBanners obstacles={access.obstacles} />
      <PlaceFinder places={places} access={access} />
      <Panel>
        <ListRow
          icon="qrcode-scan"
          label={t("ar.scan.label")}
          hint={t("ar.scan.hint")}
          onPress={() => navigation.navigate("QrScan")}
        />
      </Panel>
    </Screen>
  );
}
