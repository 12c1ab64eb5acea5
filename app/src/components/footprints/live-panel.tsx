import { MINUTE_MS } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Labelled } from "@/components/display/labelled";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { PathDrawing } from "@/components/map/path-drawing";
import { elapsedParts } from "@/domain/footprints/walk-figures";
import { useDateFormats } from "@/hooks/display/use-language";
import { useRecordingStatus } from "@/hooks/footprints/use-access";
import { useTickingTime } from "@/hooks/footprints/use-ticking-time";
import { useLatestPoint, useStretches } from "@/hooks/footprints/use-walks";
import type { Recording } from "@/storage/walks";
import { distanceParts } from "@/utils/format";

const POSITION_LOST_AFTER_MS = 2 * MINUTE_MS;
const FIGURE_LOOK = { variant: "figureLarge", color: "onHero", unitColor: "onHero" } as const;

export function LivePanel({ recording: { id, startedAt } }: { recording: Recording }) {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const now = useTickingTime();
  const status = useRecordingStatus();
  const stretches = useStretches(id, "recording");
  const latest = useLatestPoint(id);
  const lacksPosition = latest ? now - latest.t > POSITION_LOST_AFTER_MS : latest === null;

  return (
    <Panel ground="hero" cover={latest && stretches && <PathDrawing stretches={stretches} size="panel" />}>
      <Row spread>
        <Row gap={6}>
          <Icon name={status.icon} size={22} color="heroAccent" />
          <Text role="heading" variant="strong" color="onHero">
            {status.label}
          </Text>
        </Row>
        <Text variant="caption" color="onHeroQuiet">
          {t("footprints.live.since", { time: dates.time(startedAt) })}
        </Text>
      </Row>
      <Row spread>
        <Labelled label={t("footprints.distance")} labelColor="onHeroQuiet" style={styles.distance}>
          <Figure {...distanceParts(latest?.distanceM ?? 0)} {...FIGURE_LOOK} />
        </Labelled>
        <Labelled label={t("footprints.live.elapsed")} labelColor="onHeroQuiet" style={styles.elapsed}>
          <Row style={styles.parts}>
            {elapsedParts(now - startedAt).map(({ value, unit }) => (
              <Figure key={unit} value={String(value)} unit={t(`footprints.units.${unit}`)} {...FIGURE_LOOK} />
            ))}
          </Row>
        </Labelled>
      </Row>
      {lacksPosition && !status.isPaused && <Text color="onHeroQuiet">{t("footprints.live.searching")}</Text>}
    </Panel>
  );
}

// The widths keep one figure from shifting as the other changes.
const styles = StyleSheet.create({
  distance: { minWidth: "42%" },
  elapsed: { minWidth: "52%" },
  parts: { flexWrap: "wrap" },
});
