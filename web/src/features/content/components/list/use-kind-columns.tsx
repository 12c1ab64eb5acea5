import { campaignPhase, type Campaign, type ContentKind } from "@machiayumi/contract";
import { AT_ONCE, type ContentRecord } from "@machiayumi/contract/admin/content";
import { useTranslation } from "react-i18next";
import type { Column } from "@/components/table";
import { useFormat } from "@/hooks/use-format";
import { useToday } from "@/hooks/use-today";

/** The columns between an item's title and its status. */
export function useKindColumns<Kind extends ContentKind>(kind: Kind): Column<ContentRecord<Kind>>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const steps = (count: number) => t("content.list.steps", { steps: format.number(count) });

  function conditions({ requiredSteps, requiredCheckins: { length: stamps } }: Campaign) {
    if (!requiredSteps && stamps === 0) return t("content.list.noConditions");
    return (
      <>
        {requiredSteps && <div>{steps(requiredSteps)}</div>}
        {stamps > 0 && <div>{t("content.list.stamps", { stamps })}</div>}
      </>
    );
  }

  const period = (campaign: Campaign) => (
    <>
      <div>{format.period(campaign.startsAt, campaign.endsAt)}</div>
      <div className="text-sm text-quiet">{t(`stages.${campaignPhase(campaign, today)}`)}</div>
    </>
  );

  const lastChanged = {
    header: t("content.fields.updatedAt"),
    cell: ({ updatedAt }: { updatedAt: string }) => format.dateTime(updatedAt),
    className: "text-sm text-quiet max-xl:hidden",
  };

  const columns: { [Each in ContentKind]: Column<ContentRecord<Each>>[] } = {
    spots: [
      { header: t("content.fields.category"), cell: ({ item }) => t(`categories.${item.category}`) },
      lastChanged,
    ],
    routes: [
      {
        header: t("content.fields.lengthM"),
        cell: ({ item }) => format.distance(item.lengthM),
        className: "text-right",
      },
      {
        header: t("content.fields.estMinutes"),
        cell: ({ item }) => `${format.number(item.estMinutes)} ${t("routeFigures.minutes")}`,
        className: "text-right",
      },
      lastChanged,
    ],
    arAssets: [
      { header: t("content.fields.triggerRadiusM"), cell: ({ item }) => format.distance(item.triggerRadiusM) },
      lastChanged,
    ],
    milestones: [
      {
        header: t("content.fields.thresholdSteps"),
        cell: ({ item }) => steps(item.thresholdSteps),
        className: "text-right",
      },
      lastChanged,
    ],
    notices: [
      {
        header: t("content.fields.publishedAt"),
        cell: ({ item }) => (item.publishedAt === AT_ONCE ? "—" : format.dateTime(item.publishedAt)),
      },
    ],
    campaigns: [
      { header: t("content.list.period"), cell: ({ item }) => period(item) },
      {
        header: t("content.list.conditions"),
        cell: ({ item }) => conditions(item),
        className: "text-sm max-xl:hidden",
      },
    ],
  };
  return columns[kind];
}
