import { entryDeadline, textIn } from "@machiayumi/contract";
import type { CampaignSummary } from "@machiayumi/contract/admin/participation";
import { useQuery } from "@tanstack/react-query";
import { Gift, Plus, Ticket } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { campaignSummariesQuery } from "@/api/campaigns";
import { ButtonLink } from "@/components/button";
import { Page } from "@/components/page";
import { PagedList } from "@/components/paged-list";
import { Panel } from "@/components/panel";
import { EmptyState } from "@/components/states";
import { Table, type Column } from "@/components/table";
import { Thumbnail } from "@/components/thumbnail";
import { paths } from "@/config/paths";
import { useFormat } from "@/hooks/use-format";
import { useListParams } from "@/hooks/use-list-params";
import { useLanguage } from "@/lib/language";
import { StageBadges } from "./badges";

export function ParticipationListPage() {
  const { t } = useTranslation();
  const format = useFormat();
  const { page } = useListParams();
  const summaries = useQuery(campaignSummariesQuery(page));

  const columns: Column<CampaignSummary>[] = [
    { header: t("participation.campaign"), className: "w-full", cell: (summary) => <CampaignLink {...summary} /> },
    {
      header: t("participation.dates.deadline"),
      className: "whitespace-nowrap max-md:hidden",
      cell: ({ campaign }) => format.date(entryDeadline(campaign)),
    },
    {
      header: t("participation.figures.entries"),
      className: "text-right max-sm:hidden xl:px-8",
      cell: ({ entryCount }) => <b className="font-figure text-lg">{format.number(entryCount)}</b>,
    },
    { header: t("participation.status"), className: "max-sm:hidden", cell: (summary) => <StageBadges {...summary} /> },
  ];

  const create = (
    <ButtonLink to={paths.newContent("campaigns")} variant="primary" icon={Plus}>
      {t("participation.create")}
    </ButtonLink>
  );
  const nothing = (
    <EmptyState icon={Ticket} title={t("participation.empty")} hint={t("participation.emptyHint")} action={create} />
  );

  return (
    <Page title={t("participation.title")} description={t("participation.description")}>
      <Panel>
        <PagedList query={summaries} empty={nothing}>
          {({ rows }) => (
            <Table
              label={t("participation.title")}
              columns={columns}
              rows={rows}
              rowKey={({ campaign }) => campaign.id}
            />
          )}
        </PagedList>
      </Panel>
    </Page>
  );
}

function CampaignLink(summary: CampaignSummary) {
  const { campaign } = summary;
  const language = useLanguage();
  const format = useFormat();

  return (
    <Link
      to={paths.campaignParticipation(campaign.id)}
      className="flex items-center gap-3 rounded-lg after:absolute after:inset-0"
    >
      <span className="max-sm:hidden">
        <Thumbnail image={campaign.imageUrl}>
          <Gift />
        </Thumbnail>
      </span>
      <span className="min-w-0 leading-snug wrap-anywhere">
        <b className="line-clamp-2">{textIn(language, campaign, "title")}</b>
        <span className="text-sm text-quiet">{format.period(campaign.startsAt, campaign.endsAt)}</span>
        <span className="mt-1 block sm:hidden">
          <StageBadges {...summary} />
        </span>
      </span>
    </Link>
  );
}
