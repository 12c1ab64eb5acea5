import { textIn } from "@machiayumi/contract";
import type { Participation } from "@machiayumi/contract/admin/participation";
import { Pencil, QrCode } from "lucide-react";
import { useTranslation } from "react-i18next";
import { useParams, useSearchParams } from "react-router";
import { ButtonLink } from "@/components/button";
import { Page } from "@/components/page";
import { Segmented } from "@/components/segmented";
import { Loaded } from "@/components/states";
import { paths } from "@/config/paths";
import { useLanguage } from "@/lib/language";
import { useParticipation } from "../api/participation";
import { StageBadges } from "./badges";
import { DrawView } from "./draw/draw-view";
import { EntriesView } from "./entries/entries-view";
import { FiguresView } from "./figures/figures-view";

const VIEW_NAMES = ["figures", "entries", "draw"] as const;
const VIEWS = { figures: FiguresView, entries: EntriesView, draw: DrawView };

export function ParticipationPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id = "" } = useParams();
  const participation = useParticipation(id);
  const { data } = participation;

  return (
    <Page
      title={data ? textIn(language, data.campaign, "title") : t("participation.title")}
      badge={data && <StageBadges {...data} />}
      back={{ to: paths.participation, label: t("participation.title") }}
      actions={data && <CampaignLinks {...data} />}
    >
      <Loaded query={participation}>{(loaded) => <Views {...loaded} />}</Loaded>
    </Page>
  );
}

function CampaignLinks({ campaign }: Participation) {
  const { t } = useTranslation();

  return (
    <>
      {campaign.requiredCheckins.length > 0 && (
        <ButtonLink to={paths.campaignPosters(campaign.id)} icon={QrCode}>
          {t("participation.posters")}
        </ButtonLink>
      )}
      <ButtonLink to={paths.editContent("campaigns", campaign.id)} icon={Pencil}>
        {t("participation.edit")}
      </ButtonLink>
    </>
  );
}

function Views(participation: Participation) {
  const { t } = useTranslation();
  const [params, setParams] = useSearchParams();
  const name = VIEW_NAMES.find((each) => each === params.get("view")) ?? "figures";
  const View = VIEWS[name];

  return (
    <>
      <div className="grid sm:w-md">
        <Segmented
          label={t("participation.views")}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`participation.${value}.title`) }))}
          value={name}
          onChange={(view) => setParams({ view }, { replace: true })}
        />
      </div>
      <View {...participation} />
    </>
  );
}
