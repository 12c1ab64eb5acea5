import type { SpotCategory } from "@machiayumi/contract";
import type { SpotImportReport } from "@machiayumi/contract/admin/imports";
import { Check } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Choice } from "@/components/form/controls";
import { useSaveSpots, useSpotPreview, type PickedFile, type SpotChoices } from "../../api/imports";
import { Previewed } from "../refusals";
import { SaveBar } from "../save-bar";
import { LayoutPanel } from "./layout-panel";
import { RowsPanel } from "./rows-panel";
import { SummaryPanel } from "./summary-panel";

interface Props {
  file: PickedFile;
  category: SpotCategory;
  onSaved: (report: SpotImportReport) => void;
}

export function SpotPreview({ file, category, onSaved }: Props) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<SpotChoices>({});
  const [publish, setPublish] = useState(true);
  const preview = useSpotPreview(file, { ...choices, category });
  const save = useSaveSpots(file, onSaved);

  return (
    <Previewed query={preview}>
      {(report) => (
        <>
          <div aria-busy={preview.isFetching} className="grid gap-4 xl:grid-cols-[minmax(0,5fr)_minmax(0,6fr)]">
            <LayoutPanel report={report} choices={choices} onChange={setChoices} />
            <SummaryPanel report={report} />
          </div>
          <RowsPanel report={report} />
          <SaveBar error={save.error}>
            <Choice
              type="checkbox"
              label={t("imports.spots.publish")}
              checked={publish}
              onChange={({ target }) => setPublish(target.checked)}
            />
            <Button
              variant="primary"
              icon={Check}
              disabled={report.obstacle !== undefined}
              busy={save.isPending || preview.isFetching}
              onClick={() => save.mutate({ ...choices, category, publish })}
            >
              {t("imports.spots.save", { total: Object.values(report.rows).flat().length })}
            </Button>
          </SaveBar>
        </>
      )}
    </Previewed>
  );
}
