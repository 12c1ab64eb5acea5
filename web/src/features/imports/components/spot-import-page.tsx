import { SPOT_CATEGORIES, type SpotCategory } from "@machiayumi/contract";
import type { SpotImportReport } from "@machiayumi/contract/admin/imports";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Callout } from "@/components/callout";
import { Choice } from "@/components/form/controls";
import { Page } from "@/components/page";
import { Panel } from "@/components/panel";
import { paths } from "@/config/paths";
import type { PickedFile } from "../api/imports";
import { DonePanel } from "./done-panel";
import { FileChooser } from "./file-chooser";
import { ListGuide } from "./spots/list-guide";
import { OutcomeFigures } from "./spots/outcome-figures";
import { RowsPanel } from "./spots/rows-panel";
import { SpotPreview } from "./spots/spot-preview";

function SpotImport({ onSaved }: { onSaved: (report: SpotImportReport) => void }) {
  const { t } = useTranslation();
  const [file, setFile] = useState<PickedFile>();
  // No default, because a category that nobody chose would be given to every spot of the list.
  const [category, setCategory] = useState<SpotCategory>();

  return (
    <>
      <Panel>
        <div className="grid gap-x-8 gap-y-4 lg:grid-cols-2">
          <FileChooser accept=".csv,.tsv,.txt,.xlsx,.xlsm" formats="CSV, XLSX" file={file} onChange={setFile} />
          <fieldset>
            <legend className="font-bold">{t("imports.spots.category")}</legend>
            <div className="flex flex-wrap gap-x-6">
              {SPOT_CATEGORIES.map((each) => (
                <Choice
                  key={each}
                  type="radio"
                  name="category"
                  label={t(`categories.${each}`)}
                  checked={each === category}
                  onChange={() => setCategory(each)}
                />
              ))}
            </div>
          </fieldset>
        </div>
      </Panel>
      {!file && <ListGuide />}
      {file && !category && <Callout>{t("imports.spots.chooseCategory")}</Callout>}
      {file && category && <SpotPreview key={file.key} file={file} category={category} onSaved={onSaved} />}
    </>
  );
}

export function SpotImportPage() {
  const { t } = useTranslation();
  const [saved, setSaved] = useState<SpotImportReport>();
  const spotList = { to: paths.contentList("spots"), label: t("imports.spots.toList") };

  return (
    <Page title={t("imports.spots.title")} description={t("imports.spots.description")}>
      {saved ? (
        <>
          <DonePanel title={t("imports.spots.done")} next={spotList} onAgain={() => setSaved(undefined)}>
            <OutcomeFigures report={saved} />
          </DonePanel>
          <RowsPanel report={saved} />
        </>
      ) : (
        <SpotImport onSaved={setSaved} />
      )}
    </Page>
  );
}
