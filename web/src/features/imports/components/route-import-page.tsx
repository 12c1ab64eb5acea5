import type { RouteImportResult } from "@machiayumi/contract/admin/imports";
import { MapIcon, Spline, Timer } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { Panel } from "@/components/panel";
import { RouteFigures } from "@/components/route-figures";
import { paths } from "@/config/paths";
import type { PickedFile } from "../api/imports";
import { DonePanel } from "./done-panel";
import { FileChooser } from "./file-chooser";
import { RoutePreview } from "./route/route-preview";
import { Tips } from "./tips";

function RouteImport({ onSaved }: { onSaved: (result: RouteImportResult) => void }) {
  const { t } = useTranslation("translation", { keyPrefix: "imports.route.guide" });
  const [file, setFile] = useState<PickedFile>();

  return (
    <>
      <Panel>
        <FileChooser
          accept=".gpx,.kml,.kmz,.geojson,.json,.xml"
          formats="GPX, KML, KMZ, GeoJSON"
          file={file}
          onChange={setFile}
        />
      </Panel>
      {file ? (
        <RoutePreview key={file.key} file={file} onSaved={onSaved} />
      ) : (
        <Panel title={t("title")}>
          <Tips
            tips={[
              { icon: MapIcon, title: t("source"), text: t("sourceText") },
              { icon: Spline, title: t("lines"), text: t("linesText") },
              { icon: Timer, title: t("measure"), text: t("measureText") },
            ]}
          />
        </Panel>
      )}
    </>
  );
}

export function RouteImportPage() {
  const { t } = useTranslation("translation", { keyPrefix: "imports.route" });
  const [saved, setSaved] = useState<RouteImportResult>();

  return (
    <Page title={t("title")} description={t("description")}>
      {saved ? (
        <DonePanel
          title={t(`done.${saved.outcome}`, { name: saved.name })}
          next={{ to: paths.editContent("routes", saved.id), label: t("open") }}
          onAgain={() => setSaved(undefined)}
        >
          <RouteFigures route={saved} />
        </DonePanel>
      ) : (
        <RouteImport onSaved={setSaved} />
      )}
    </Page>
  );
}
