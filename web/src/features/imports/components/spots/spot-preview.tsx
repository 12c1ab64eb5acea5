import type { SpotCategory } from "@machiayumi/contract";
import type { SpotImportReport } from "@machiayumi/contract/admin/imports";
import { Check } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Choice } from "@/components/form/controls";
import { CLEAR_OF_BARS, SaveBar } from "@/components/save-bar";
import { UnsavedGuard } from "@/components/unsaved-guard";
import { cn } from "@/lib/cn";
import { useSaveSpots, useSpotPreview, type PickedFile, type SpotChoices } from "../../api/imports";
import { Previewed, SaveError } from "../refusals";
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

  const publishChoice = (
    <Choice
      type="checkbox"
      label={t("imports.spots.publish")}
      checked={publish}
      onChange={({ target }) => setPublish(target.checked)}
    />
  );

  return (
    <Previewed query={preview}>
      {(report) => (
        <>
          <div
            aria-busy={preview.isFetching}
            className={cn("grid gap-4 xl:grid-cols-[minmax(0,5fr)_minmax(0,6fr)]", CLEAR_OF_BARS)}
          >
            <LayoutPanel report={report} choices={choices} onChange={setChoices} />
            <SummaryPanel report={report} />
          </div>
          <RowsPanel report={report} />
          <UnsavedGuard when={Object.keys(choices).length > 0} />
          <SaveBar problems={<SaveError error={save.error} />} note={publishChoice}>
            <Button
              variant="primary"
              icon={Check}
              disabled={report.obstacle !== undefined || preview.isError}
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
