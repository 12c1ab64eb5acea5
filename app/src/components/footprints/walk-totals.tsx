import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { totalsOf } from "@/domain/footprints/walk-figures";
import { useDurationText } from "@/hooks/footprints/use-walk-texts";
import type { Walk } from "@/storage/walks";
import { distanceParts } from "@/utils/format";

export function WalkTotals({ walks }: { walks: Walk[] }) {
  const { t } = useTranslation();
  const { distanceM, minutes } = totalsOf(walks);
  const duration = useDurationText(minutes);
  return (
    <Panel ground="hero">
      <Row accessible spread gap={12}>
        <View style={{ flexShrink: 1 }}>
          <Text color="onHeroQuiet">{t("footprints.totals.title")}</Text>
          <Figure {...distanceParts(distanceM)} variant="figureHuge" color="onHero" unitColor="onHero" />
        </View>
        <View style={{ gap: 4 }}>
          <Row gap={6}>
            <Icon name="walk" size={20} color="heroAccent" />
            <Text color="onHero">{t("footprints.totals.walks", { count: walks.length })}</Text>
          </Row>
          <Row gap={6}>
            <Icon name="timer-outline" size={20} color="heroAccent" />
            <Text color="onHero">{duration}</Text>
          </Row>
        </View>
      </Row>
    </Panel>
  );
}
