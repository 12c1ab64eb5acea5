import { BULK_ACTIONS, type BulkRequest } from "@machiayumi/contract/admin/bulk";
import type { ContentFilters } from "@machiayumi/contract/admin/content";
import { EyeOff, Send } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { BulkDialog } from "./bulk-dialog";

const LOOKS = {
  publish: { variant: "quiet", icon: Send },
  withdraw: { variant: "quietDanger", icon: EyeOff },
} as const;

/** Publishes or withdraws the spots that match the filters, on every page of the list. */
export function BulkActions({ filters }: { filters: ContentFilters }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<BulkRequest | null>(null);

  return (
    <div className="flex grow flex-wrap justify-end max-sm:*:grow">
      {BULK_ACTIONS.map((action) => (
        <Button key={action} {...LOOKS[action]} onClick={() => setRequest({ ...filters, action })}>
          {t(`content.bulk.${action}.open`)}
        </Button>
      ))}
      {request && <BulkDialog request={request} onClose={() => setRequest(null)} />}
    </div>
  );
}
