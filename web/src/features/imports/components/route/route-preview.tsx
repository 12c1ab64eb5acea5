import type { RouteImportResult } from "@machiayumi/contract/admin/imports";
import { useState } from "react";
import { useRoutePreview, type PickedFile } from "../../api/imports";
import { Previewed } from "../refusals";
import { LinesPanel } from "./lines-panel";
import { SaveRoutePanel } from "./save-route-panel";

export function RoutePreview({ file, onSaved }: { file: PickedFile; onSaved: (result: RouteImportResult) => void }) {
  const [chosen, setChosen] = useState<number[]>();
  const query = useRoutePreview(file, chosen);

  return (
    <Previewed query={query}>
      {(preview) => (
        <div className="grid items-start gap-4 xl:grid-cols-[minmax(0,1fr)_24rem]">
          <LinesPanel preview={preview} chosen={chosen ?? preview.chosen} onChoose={setChosen} />
          <SaveRoutePanel
            file={file}
            preview={preview}
            isStale={query.isFetching}
            hasFailed={query.isError}
            onSaved={onSaved}
          />
        </div>
      )}
    </Previewed>
  );
}
