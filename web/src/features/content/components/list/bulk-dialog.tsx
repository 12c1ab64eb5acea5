import type { BulkPreview, BulkRequest } from "@machiayumi/contract/admin/bulk";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { Button } from "@/components/button";
import { Callout, ProblemCallout } from "@/components/callout";
import { Dialog, DialogActions } from "@/components/dialog";
import { Loaded } from "@/components/states";
import { useBulkChange, useBulkPreview } from "../../api/bulk";
import { ItemLink } from "../item-link";

export function BulkDialog({ request, onClose }: { request: BulkRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const preview = useBulkPreview(request);
  const change = useBulkChange();
  const { action } = request;

  function finish({ total }: BulkPreview) {
    toast.success(t(`content.bulk.${action}.done`, { total }));
    onClose();
  }

  function confirm(fingerprint: string) {
    change.mutate({ ...request, fingerprint }, { onSuccess: finish, onError: () => void preview.refetch() });
  }

  // A change that has been sent cannot be called off, so the dialog stays to show how it ends.
  function cancel() {
    if (!change.isPending) onClose();
  }

  return (
    <Dialog title={t(`content.bulk.${action}.title`)} description={t(`content.bulk.${action}.effect`)} onClose={cancel}>
      <ProblemCallout error={change.error} />
      <Loaded query={preview}>
        {({ total, kept, fingerprint }) => (
          <>
            <p role="status" className="text-lg font-bold">
              {total > 0 ? t(`content.bulk.${action}.total`, { total }) : t(`content.bulk.${action}.none`)}
            </p>
            {kept.length > 0 && <KeptSpots kept={kept} />}
            <DialogActions>
              <Button disabled={change.isPending} onClick={cancel}>
                {t("common.cancel")}
              </Button>
              <Button
                variant={action === "withdraw" ? "danger" : "primary"}
                disabled={total === 0}
                busy={change.isPending || preview.isFetching}
                onClick={() => confirm(fingerprint)}
              >
                {t(`content.editor.${action}`)}
              </Button>
            </DialogActions>
          </>
        )}
      </Loaded>
    </Dialog>
  );
}

function KeptSpots({ kept }: Pick<BulkPreview, "kept">) {
  const { t } = useTranslation();

  return (
    <Callout tone="caution">
      {t("content.bulk.kept", { total: kept.length })}
      <ul className="mt-2 flex max-h-56 flex-col gap-2 overflow-y-auto">
        {kept.map(({ spot, neededBy }) => (
          <li key={spot.id}>
            <span className="font-bold">{spot.title}</span>
            <div className="pl-4 text-sm">
              {neededBy.map((user) => (
                <ItemLink key={user.kind + user.id} {...user} />
              ))}
            </div>
          </li>
        ))}
      </ul>
    </Callout>
  );
}
