import { textIn } from "@machiayumi/contract";
import { useQuery } from "@tanstack/react-query";
import { ChevronRight, Flag, Ticket, type LucideIcon } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { campaignSummariesQuery } from "@/api/campaigns";
import { Callout } from "@/components/callout";
import { Panel } from "@/components/panel";
import { Loaded } from "@/components/states";
import { paths } from "@/config/paths";
import { useFormat } from "@/hooks/use-format";
import { useLanguage } from "@/lib/language";

export function WaitingWork({ flaggedCount }: { flaggedCount: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const undrawn = useQuery({
    ...campaignSummariesQuery(1),
    select: ({ rows }) => rows.filter(({ stage }) => stage === "awaitingDraw"),
  });

  return (
    <Panel title={t("overview.waiting.title")}>
      <Loaded query={undrawn}>
        {(summaries) =>
          summaries.length + flaggedCount === 0 ? (
            <Callout tone="good">{t("overview.waiting.nothing")}</Callout>
          ) : (
            <ul className="flex flex-col gap-2">
              {summaries.map(({ campaign }) => (
                <Task key={campaign.id} to={`${paths.campaignParticipation(campaign.id)}?view=draw`} icon={Ticket}>
                  {t("overview.waiting.draw", { title: textIn(language, campaign, "title") })}
                </Task>
              ))}
              {flaggedCount > 0 && (
                <Task to={paths.fairPlay} icon={Flag}>
                  {t("overview.waiting.flagged", { walkers: format.number(flaggedCount) })}
                </Task>
              )}
            </ul>
          )
        }
      </Loaded>
    </Panel>
  );
}

function Task({ to, icon: Icon, children }: { to: string; icon: LucideIcon; children: string }) {
  return (
    <li>
      <Link to={to} className="flex min-h-12 items-center gap-3 rounded-lg bg-ground px-3 py-2 hover:bg-sunken">
        <Icon className="text-accent" />
        <span className="min-w-0 flex-1 leading-snug wrap-anywhere">{children}</span>
        <ChevronRight className="text-quiet" />
      </Link>
    </li>
  );
}
