import type { Participation } from "@machiayumi/contract/admin/participation";
import { useTranslation } from "react-i18next";
import { Panel } from "@/components/panel";
import { Loaded } from "@/components/states";
import { useFormat } from "@/hooks/use-format";
import { useStepParticipation } from "../../api/participation";
import { Counts } from "../counts";
import { DatesPanel } from "./dates-panel";
import { StampsPanel } from "./stamps-panel";

export function FiguresView(participation: Participation) {
  const { t } = useTranslation();
  const { campaign, entryCount, candidateCount, matchingCount } = participation;

  return (
    <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[2fr_1fr]">
      <div className="flex min-w-0 flex-col gap-4">
        <Panel title={t("participation.figures.entry")}>
          <Counts counts={{ entries: entryCount, candidates: candidateCount, matching: matchingCount }} />
        </Panel>
        {campaign.requiredCheckins.length > 0 && <StampsPanel {...participation} />}
        {campaign.requiredSteps !== undefined && <StepsPanel id={campaign.id} target={campaign.requiredSteps} />}
      </div>
      <DatesPanel campaign={campaign} />
    </div>
  );
}

function StepsPanel({ id, target }: { id: string; target: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const steps = useStepParticipation(id);

  return (
    <Panel title={t("participation.figures.steps", { steps: format.number(target) })}>
      <Loaded query={steps}>{(counts) => <Counts counts={counts} />}</Loaded>
    </Panel>
  );
}
