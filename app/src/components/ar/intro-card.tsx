import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Picture } from "@/components/display/picture";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { GUTTER } from "@/constants/layout";
import type { ArPlace } from "@/domain/ar/gate";
import { useColors } from "@/hooks/display/use-colors";

/** Leads the tab until the walker's position is known, since no spot is the nearest before that. */
export function IntroCard({ places, children }: { places: ArPlace[]; children: ReactNode }) {
  const { t } = useTranslation();
  const colors = useColors();
  const cover = (
    <Row gap={0} style={[styles.cover, { backgroundColor: colors.hero }]}>
      {places.slice(0, 3).map(({ asset }) => (
        <Picture key={asset.id} path={asset.imageUrl} contentFit="contain" style={styles.artwork} />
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
  artwork: { width: "33%", aspectRatio: 1, backgroundColor: "transparent" },
});
