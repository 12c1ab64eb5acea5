import { addDays, entryDeadline, textIn, type Campaign } from "@machiayumi/contract";
import { erasureDate } from "@machiayumi/contract/admin/participation";
import { useTranslation } from "react-i18next";
import { Panel } from "@/components/panel";
import { useFormat } from "@/hooks/use-format";
import { useLanguage } from "@/lib/language";

export function DatesPanel({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const format = useFormat();
  const prize = textIn(useLanguage(), campaign, "prize");
  const dates = [
    ["start", campaign.startsAt],
    ["end", campaign.endsAt],
    ["deadline", entryDeadline(campaign)],
    ["draw", addDays(entryDeadline(campaign), 1)],
    ["erasure", erasureDate(campaign)],
  ] as const;

  return (
    <Panel title={t("participation.dates.title")}>
      {campaign.imageUrl && <img src={campaign.imageUrl} alt="" className="h-40 w-full rounded-lg object-cover" />}
      {prize && <p className="line-clamp-4 font-bold wrap-anywhere">{prize}</p>}
      <dl>
        {dates.map(([name, date]) => (
          <div key={name} className="flex flex-wrap justify-between gap-x-4 border-t border-sunken py-2 last:pb-0">
            <dt className="text-quiet">{t(`participation.dates.${name}`)}</dt>
            <dd>{format.date(date)}</dd>
          </div>
        ))}
      </dl>
    </Panel>
  );
}
