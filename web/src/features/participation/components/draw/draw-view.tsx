import { addDays, entryDeadline } from "@machiayumi/contract";
import type { Participation } from "@machiayumi/contract/admin/participation";
import { CalendarClock, TicketX } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Panel } from "@/components/panel";
import { EmptyState } from "@/components/states";
import { useFormat } from "@/hooks/use-format";
import { DrawForm } from "./draw-form";
import { DrawResultView } from "./draw-result-view";

export function DrawView(participation: Participation) {
  const { t } = useTranslation();
  const format = useFormat();
  const { campaign, stage, entryCount } = participation;

  if (stage === "drawn") return <DrawResultView {...participation} />;
  if (stage === "awaitingDraw") return <DrawForm {...participation} />;
  return (
    <Panel>
      {stage === "closed" ? (
        <EmptyState
          icon={TicketX}
          title={t("participation.draw.none")}
          hint={entryCount === 0 ? t("participation.draw.noEntries") : t("problems.details_erased")}
        />
      ) : (
        <EmptyState
          icon={CalendarClock}
          title={t("participation.draw.opens", { date: format.date(addDays(entryDeadline(campaign), 1)) })}
          hint={t("participation.draw.opensHint")}
        />
      )}
    </Panel>
  );
}
