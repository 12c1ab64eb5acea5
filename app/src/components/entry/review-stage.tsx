import { textIn, type Campaign } from "@machiayumi/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LabelledValue } from "@/components/display/labelled";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { enterCampaign } from "@/domain/campaigns/enter";
import type { Answer } from "@/hooks/campaigns/use-entry-form";
import { useLanguage } from "@/hooks/display/use-language";
import { useAction } from "@/hooks/session/use-action";
import { ConsentPanel } from "./consent-panel";
import { EntryStage } from "./entry-stage";
import { FailureDialog } from "./failure-dialog";

interface Props {
  campaign: Campaign;
  answers: Answer[];
  onEdit: () => void;
}

export function ReviewStage({ campaign, answers, onEdit }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [agreed, setAgreed] = useState(false);
  const { mutate, reset, isPending, data: failure } = useAction(enterCampaign);
  const fields = Object.fromEntries(answers.map(({ field, value }) => [field, value]));
  const send = () => mutate({ campaignId: campaign.id, fields });

  return (
    <EntryStage stage="review">
      <Panel title={t("entry.review")}>
        <LabelledValue label={t("campaigns.title")} value={textIn(language, campaign, "title")} />
        {answers.map(({ field, label, value }) => (
          <LabelledValue key={field} label={label} value={value} />
        ))}
        {campaign.entryFormFields.length > 0 && (
          <>
            <Text variant="caption" color="quiet">
              {t("entry.cannotChange")}
            </Text>
            <Button kind="secondary" icon="pencil" label={t("entry.edit")} disabled={isPending} onPress={onEdit} />
          </>
        )}
      </Panel>
      <ConsentPanel agreed={agreed} onChange={setAgreed} />
      <Button label={t("entry.send")} disabled={!agreed} busy={isPending} onPress={send} />
      {failure && <FailureDialog failure={failure} onRetry={send} onClose={reset} />}
    </EntryStage>
  );
}
