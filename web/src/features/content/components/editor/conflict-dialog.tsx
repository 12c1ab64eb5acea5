import { contentIdSchema } from "@machiayumi/contract";
import type { ContentRecord } from "@machiayumi/contract/admin/content";
import { useTranslation } from "react-i18next";
import { serverProblem } from "@/api/problems";
import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { Dialog, DialogActions } from "@/components/dialog";
import { Loaded } from "@/components/states";
import { useLatestRecord } from "../../api/changes";
import type { ItemEditing } from "../../hooks/use-item-editor";
import { changesBetween, formValuesOf, type FormValues } from "../../utils/form-values";
import { TheirChanges } from "./their-changes";

export function ConflictDialog({ editing, onSettled }: { editing: ItemEditing; onSettled: () => void }) {
  const { t } = useTranslation();
  const { kind, form } = editing;
  const latest = useLatestRecord(kind, contentIdSchema.parse(form.getValues("id")));
  const startedFrom = form.formState.defaultValues ?? {};
  const mine = changesBetween(startedFrom, form.getValues());

  function settle(record: ContentRecord | undefined, edits: FormValues) {
    editing.startFrom(record, edits);
    editing.dismissError();
    onSettled();
  }

  const keepMine = (
    <Button variant="primary" onClick={() => settle(latest.data, mine)}>
      {t("content.conflict.keepMine")}
    </Button>
  );

  return (
    <Dialog
      wide
      title={t("content.conflict.title")}
      description={t("content.conflict.description")}
      onClose={editing.dismissError}
    >
      {serverProblem(latest.error)?.code === "not_found" ? (
        <>
          <Callout tone="caution">{t("content.conflict.deleted")}</Callout>
          <DialogActions>{keepMine}</DialogActions>
        </>
      ) : (
        <Loaded query={latest}>
          {(record) => (
            <>
              <TheirChanges
                status={record.status}
                theirs={changesBetween(startedFrom, formValuesOf(kind, record.item))}
                mine={mine}
              />
              <Callout>{t("content.conflict.hint")}</Callout>
              <DialogActions>
                <Button onClick={() => settle(record, {})}>{t("content.conflict.takeTheirs")}</Button>
                {keepMine}
              </DialogActions>
            </>
          )}
        </Loaded>
      )}
    </Dialog>
  );
}
