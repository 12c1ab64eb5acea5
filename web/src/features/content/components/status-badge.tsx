import type { ShownStatus } from "@machiayumi/contract/admin/content";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";

const TONES = { published: "good", scheduled: "info", draft: "neutral", withdrawn: "caution" } as const;

export function StatusBadge({ status }: { status: ShownStatus }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]}>{t(`content.statuses.${status}`)}</Badge>;
}
