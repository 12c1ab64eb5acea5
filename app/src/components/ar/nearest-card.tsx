import { textIn } from "@machiayumi/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import type { ArPlace } from "@/domain/ar/gate";
import { useLanguage } from "@/hooks/display/use-language";
import { PlacePicture } from "./place-picture";
import { WayToSpot } from "./way-to-spot";

export function NearestCard({ place, children }: { place: ArPlace; children: ReactNode }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Panel cover={<PlacePicture place={place} style={styles.cover} />}>
      <View>
        <Text variant="caption" color="quiet">
          {t("ar.nearest")}
        </Text>
        <Text role="heading" variant="title">
          {textIn(language, place.spot, "name")}
        </Text>
      </View>
      <WayToSpot place={place} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 2 } });
