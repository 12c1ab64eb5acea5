import type { ContentRecord } from "@machiayumi/contract/admin/content";
import { QrCode, Ticket } from "lucide-react";
import { useTranslation } from "react-i18next";
import { ButtonLink } from "@/components/button";
import { paths } from "@/config/paths";

export function RelatedPages({ record: { item, status } }: { record: ContentRecord }) {
  const { t } = useTranslation();

  const postersAt = (path: string) => (
    <ButtonLink to={path} icon={QrCode}>
      {t("content.editor.posters")}
    </ButtonLink>
  );

  if ("category" in item) return postersAt(paths.spotPoster(item.id));
  if (!("requiredCheckins" in item)) return null;
  return (
    <>
      {item.requiredCheckins.length > 0 && postersAt(paths.campaignPosters(item.id))}
      {status !== "draft" && (
        <ButtonLink to={paths.campaignParticipation(item.id)} icon={Ticket}>
          {t("content.editor.participation")}
        </ButtonLink>
      )}
    </>
  );
}
