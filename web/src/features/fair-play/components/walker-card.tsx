import { STEP_SOURCES, type DateRange } from "@machiayumi/contract";
import { walkerTag, type ReviewedWalker } from "@machiayumi/contract/admin/fair-play";
import { Flag } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { ChartKey, DayChart } from "@/components/day-chart";
import { Initial } from "@/components/initial";
import { useFormat } from "@/hooks/use-format";
import { chartDays } from "../utils/chart-days";
import { WalkerActions } from "./walker-actions";

const FLAGS_SHOWN = 4;

export function WalkerCard({ walker, recentDays }: { walker: ReviewedWalker; recentDays: DateRange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nickname, flags } = walker;
  const joined = format.dateAt(walker.createdAt);
  const sources = STEP_SOURCES.filter((each) => walker.days.some(({ source }) => source === each));

  return (
    <article
      aria-label={nickname}
      className="grid grid-cols-1 gap-x-8 gap-y-4 rounded-lg bg-panel p-4 sm:p-5 xl:grid-cols-[5fr_6fr]"
    >
      <div className="flex flex-col gap-3">
        <header className="flex items-center gap-3">
          <Initial name={nickname} />
          <div className="min-w-0">
            <h2 className="text-lg leading-snug font-bold wrap-anywhere">{nickname}</h2>
            <p className="text-sm text-quiet">{t("fairPlay.joined", { tag: walkerTag(walker.id), date: joined })}</p>
          </div>
        </header>
        <p className="flex flex-wrap gap-2 empty:hidden">
          {walker.isExcluded && <Badge tone="danger">{t("fairPlay.excluded.label")}</Badge>}
          {walker.rankingOptOut && <Badge>{t("fairPlay.optedOut")}</Badge>}
          {sources.map((source) => (
            <Badge key={source}>{t(`fairPlay.sources.${source}`)}</Badge>
          ))}
        </p>
        <ul className="flex flex-col gap-2 empty:hidden">
          {flags.slice(0, FLAGS_SHOWN).map(({ reason, date, steps }) => (
            <li key={reason + date} className="flex gap-2">
              <Flag className="mt-0.75 text-accent" />
              <p>
                <b className="block">{t(`fairPlay.flags.${reason}.title`)}</b>
                {t(`fairPlay.flags.${reason}.detail`, { date: format.date(date), steps: format.number(steps) })}
              </p>
            </li>
          ))}
          {flags.length > FLAGS_SHOWN && (
            <li className="pl-7 text-quiet">{t("fairPlay.moreFlags", { number: flags.length - FLAGS_SHOWN })}</li>
          )}
        </ul>
      </div>
      <div className="flex min-w-0 flex-col items-end gap-1">
        {flags.length > 0 && <ChartKey plain={t("fairPlay.steps")} marked={t("fairPlay.flaggedDays")} />}
        <DayChart
          name={t("fairPlay.steps")}
          summary={t("fairPlay.chart", { nickname })}
          height={150}
          days={chartDays(walker, recentDays)}
        />
      </div>
      <WalkerActions walker={walker} />
    </article>
  );
}
