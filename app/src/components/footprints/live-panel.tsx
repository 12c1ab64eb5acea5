import { MINUTE_MS } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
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
import { LabelledFigure } from "./labelled-figure";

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
        <LabelledFigure label={t("footprints.distance")} labelColor="onHeroQuiet" minWidth="42%">
          <Figure {...distanceParts(latest?.distanceM ?? 0)} {...FIGURE_LOOK} />
        </LabelledFigure>
        <LabelledFigure label={t("footprints.live.elapsed")} labelColor="onHeroQuiet" minWidth="52%">
          <Row>
            {elapsedParts(now - startedAt).map(({ value, unit }) => (
              <Figure key={unit} value={String(value)} unit={t(`footprints.units.${unit}`)} {...FIGURE_LOOK} />
            ))}
          </Row>
        </LabelledFigure>
      </Row>
      {lacksPosition && !status.isPaused && <Text color="onHeroQuiet">{t("footprints.live.searching")}</Text>}
    </Panel>
  );
}
