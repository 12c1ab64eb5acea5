import { measureRoute } from "@machiayumi/contract/admin/content";
import type { MapRef } from "@vis.gl/react-maplibre";
import { ArrowLeftRight, Eraser, Flag, Undo2 } from "lucide-react";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { FieldError } from "@/components/form/field";
import { useFieldError } from "@/components/form/use-field-error";
import { Panel } from "@/components/panel";
import { RouteFigures } from "@/components/route-figures";
import { useRouteDrawing } from "../../hooks/use-route-drawing";
import { PointTools } from "./point-tools";
import { RouteMap } from "./route-map";

export function PathPanel() {
  const { t } = useTranslation();
  const mapRef = useRef<MapRef>(null);
  const drawing = useRouteDrawing();
  const error = useFieldError("polyline");
  const pointCount = drawing.polyline.length;
  const isLine = pointCount >= 2;
  const measures = isLine ? measureRoute(drawing.polyline) : { lengthM: 0, estMinutes: 0 };

  return (
    <Panel
      title={t("content.fields.polyline")}
      description={t("content.route.hint")}
      actions={
        <>
          <Button icon={Undo2} disabled={!drawing.canUndo} onClick={drawing.undo}>
            {t("content.route.undo")}
          </Button>
          <Button icon={Flag} disabled={!isLine} onClick={drawing.returnToStart}>
            {t("content.route.returnToStart")}
          </Button>
          <Button icon={ArrowLeftRight} disabled={!isLine} onClick={drawing.reverse}>
            {t("content.route.reverse")}
          </Button>
          <Button icon={Eraser} disabled={pointCount === 0} onClick={drawing.clear}>
            {t("content.route.clear")}
          </Button>
        </>
      }
    >
      <FieldError error={error && !isLine ? t("content.route.tooShort") : error} />
      <div className="flex flex-wrap items-center justify-between gap-3">
        <RouteFigures route={measures} />
        {pointCount > 0 && <PointTools mapRef={mapRef} drawing={drawing} />}
      </div>
      <RouteMap mapRef={mapRef} drawing={drawing} />
    </Panel>
  );
}
