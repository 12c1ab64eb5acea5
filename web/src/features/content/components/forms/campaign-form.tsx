import { ENTRY_GRACE_DAYS } from "@machiayumi/contract";
import type { ContentRecord } from "@machiayumi/contract/admin/content";
import { useTranslation } from "react-i18next";
import { Callout } from "@/components/callout";
import { NumberField, TextField } from "@/components/form/fields";
import { Panel } from "@/components/panel";
import { useToday } from "@/hooks/use-today";
import { EntryFormPanel } from "../fields/entry-form-panel";
import { PicturePanel } from "../fields/picture-panel";
import { StampSpotsField } from "../fields/spot-fields";
import { BilingualField, TextsPanel } from "../fields/texts-panel";
import { Stack, TwoColumns } from "./two-columns";

// With no limit, a browser waits for six digits of the year.
const LAST_DATE = "9999-12-31";

export function CampaignForm({ saved }: { saved: ContentRecord | undefined }) {
  const { t } = useTranslation();
  const today = useToday();
  const hasBegun = saved?.status === "published" && "startsAt" in saved.item && saved.item.startsAt <= today;

  return (
    <>
      {hasBegun && <Callout tone="caution">{t("content.campaign.underWay")}</Callout>}
      <TwoColumns>
        <Stack>
          <TextsPanel>
            <BilingualField name="title" />
            <BilingualField name="description" />
            <BilingualField name="prize" />
          </TextsPanel>
          <PicturePanel name="imageUrl" optional />
        </Stack>
        <Stack>
          <Panel
            title={t("content.campaign.rules")}
            description={t("content.campaign.periodHint", { days: ENTRY_GRACE_DAYS })}
          >
            <div className="grid gap-4 sm:grid-cols-2">
              <TextField name="startsAt" type="date" max={LAST_DATE} label={t("content.fields.startsAt")} />
              <TextField name="endsAt" type="date" max={LAST_DATE} label={t("content.fields.endsAt")} />
            </div>
            <NumberField
              optional
              name="requiredSteps"
              label={t("content.fields.requiredSteps")}
              unit={t("content.units.steps")}
            />
            <StampSpotsField />
          </Panel>
          <EntryFormPanel />
        </Stack>
      </TwoColumns>
    </>
  );
}
