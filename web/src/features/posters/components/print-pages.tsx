import { textIn, type Campaign, type Spot } from "@machiayumi/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { Printer, QrCode } from "lucide-react";
import { useTranslation } from "react-i18next";
import { useParams } from "react-router";
import { contentQuery } from "@/api/content";
import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { Page } from "@/components/page";
import { EmptyState, Loaded } from "@/components/states";
import { paths } from "@/config/paths";
import { useLanguage } from "@/lib/language";
import { useCampaignPosters } from "../api/posters";
import { Poster } from "./poster";

interface Sheets {
  spots: Spot[];
  campaign?: Campaign;
  isPublished: boolean;
}

export function SpotPosterPage() {
  const { id = "" } = useParams();
  const language = useLanguage();
  const sheets = useQuery({
    ...contentQuery("spots", id),
    select: ({ item, status }) => ({ spots: [item], isPublished: status === "published" }),
  });
  const spot = sheets.data?.spots[0];

  return <PrintPage kind="spot" name={spot && textIn(language, spot, "name")} sheets={sheets} />;
}

export function CampaignPostersPage() {
  const { id = "" } = useParams();
  const language = useLanguage();
  const sheets = useCampaignPosters(id);

  return (
    <PrintPage kind="campaign" name={sheets.data && textIn(language, sheets.data.campaign, "title")} sheets={sheets} />
  );
}

interface PrintPageProps {
  kind: "spot" | "campaign";
  name: string | undefined;
  sheets: UseQueryResult<Sheets>;
}

function PrintPage({ kind, name, sheets }: PrintPageProps) {
  const { t } = useTranslation();
  const sheetCount = sheets.data?.spots.length ?? 0;

  return (
    <Page
      title={name ?? t("posters.title")}
      description={t(`posters.${kind}.printHint`)}
      back={{ to: `${paths.posters}?kind=${kind}`, label: t("posters.title") }}
      actions={
        sheetCount > 0 && (
          <Button variant="primary" icon={Printer} onClick={() => window.print()}>
            {t("posters.print", { sheets: sheetCount })}
          </Button>
        )
      }
    >
      <Loaded query={sheets}>
        {({ spots, campaign, isPublished }) => (
          <>
            {!isPublished && (
              <div className="print:hidden">
                <Callout tone="caution">{t(`posters.${kind}.notPublished`)}</Callout>
              </div>
            )}
            {sheetCount === 0 && (
              <EmptyState icon={QrCode} title={t("posters.noStamps")} hint={t("posters.noStampsHint")} />
            )}
            <div className="grid grid-cols-1 gap-6 md:grid-cols-2 print:block">
              {spots.map((spot) => (
                <Poster key={spot.id} spot={spot} campaign={campaign} />
              ))}
            </div>
          </>
        )}
      </Loaded>
    </Page>
  );
}
