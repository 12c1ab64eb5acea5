import { textIn, type Route } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { Labelled } from "@/components/display/labelled";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { PathDrawing } from "@/components/map/path-drawing";
import { pathOf } from "@/domain/map/places";
import { useLanguage } from "@/hooks/display/use-language";
import { distanceParts } from "@/utils/format";

export function RouteSummary({ route }: { route: Route }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const description = textIn(language, route, "description");
  const facts = [
    { label: t("map.routes.length"), ...distanceParts(route.lengthM) },
    { label: t("map.routes.time"), value: String(route.estMinutes), unit: t("map.routes.minutes") },
  ];

  return (
    <Panel cover={<PathDrawing size="panel" stretches={[pathOf(route)]} />}>
      <Text role="heading" variant="title">
        {textIn(language, route, "name")}
      </Text>
      <Row spread>
        {facts.map(({ label, ...figure }) => (
          <Labelled key={label} label={label}>
            <Figure variant="figureLarge" {...figure} />
          </Labelled>
        ))}
      </Row>
      {description ? <Text>{description}</Text> : null}
    </Panel>
  );
}
