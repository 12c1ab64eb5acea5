import type { PlaceOutcome } from "@machiayumi/contract/admin/draws";
import type { CampaignStage, CampaignSummary, EntryStanding } from "@machiayumi/contract/admin/participation";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import type { Tone } from "@/components/tones";

const STAGE_TONES: Record<CampaignStage, Tone> = {
  upcoming: "neutral",
  running: "good",
  entryOnly: "good",
  awaitingDraw: "caution",
  drawn: "info",
  closed: "neutral",
};

const STATE_TONES: Record<EntryStanding | PlaceOutcome, Tone> = {
  eligible: "info",
  setAside: "neutral",
  excluded: "danger",
  winner: "good",
  movedUp: "good",
  reserve: "info",
  withdrawn: "neutral",
};

export function StageBadges({ stage, isPublished }: CampaignSummary) {
  const { t } = useTranslation();

  return (
    <span className="flex flex-wrap gap-2">
      <Badge tone={STAGE_TONES[stage]}>{t(`stages.${stage}`)}</Badge>
      {!isPublished && <Badge>{t("participation.notPublished")}</Badge>}
    </span>
  );
}

export function StateBadge({ state }: { state: EntryStanding | PlaceOutcome }) {
  const { t } = useTranslation();
  return <Badge tone={STATE_TONES[state]}>{t(`participation.states.${state}`)}</Badge>;
}
