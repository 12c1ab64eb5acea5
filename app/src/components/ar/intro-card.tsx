import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { GUTTER } from "@/constants/layout";
import type { ArPlace } from "@/domain/ar/gate";
import { useColors } from "@/hooks/display/use-colors";
import { Artwork } from "./artwork";

/** Leads the tab until the walker's position is known, since no spot is the nearest before that. */
export function IntroCard({ places, children }: { places: ArPlace[]; children: ReactNode }) {
  const { t } = useTranslation();
  const colors = useColors();
  const cover = (
    <Row gap={0} style={[styles.cover, { backgroundColor: colors.hero }]}>
      {places.slice(0, 3).map(({ asset }) => (
        <View key={asset.id} style={styles.artwork}>
          <Artwork asset={asset} />
        </View>
      ))}
    </Row>
  );
  return (
    <Panel cover={cover}>
      <Text role="heading" variant="title">
        {t("ar.intro.title")}
      </Text>
      <Text color="quiet">{t("ar.intro.message")}</Text>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "center", padding: GUTTER },
  artwork: { width: "33%", aspectRatio: 1 },
});
