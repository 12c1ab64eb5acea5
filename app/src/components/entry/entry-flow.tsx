import type { Campaign } from "@machiayumi/contract";
import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { DiscardDialog } from "@/components/dialog/confirm-dialog";
import { useCampaignProgress } from "@/hooks/campaigns/use-campaigns";
import { useEntryForm, type Answer } from "@/hooks/campaigns/use-entry-form";
import { DetailsStage } from "./details-stage";
import { DoneStage } from "./done-stage";
import { ReviewStage } from "./review-stage";

export function EntryFlow({ campaign }: { campaign: Campaign }) {
  const navigation = useNavigation();
  const receipt = useCampaignProgress(campaign.id)?.receipt;
  const form = useEntryForm(campaign.entryFormFields);
  // A campaign that asks nothing starts at the review.
  const [answers, setAnswers] = useState<Answer[] | null>(form.inputs.length === 0 ? [] : null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const edit = () => setAnswers(null);

  // Going back leads from the review to the form, and from the form to a question.
  usePreventRemove(form.isDirty && !receipt, ({ data }) => (answers ? edit() : setLeaving(data.action)));

  if (receipt) return <DoneStage campaign={campaign} receipt={receipt} />;
  if (answers) return <ReviewStage campaign={campaign} answers={answers} onEdit={edit} />;
  return (
    <>
      <DetailsStage campaign={campaign} form={form} onNext={() => form.check(setAnswers)} />
      {leaving && <DiscardDialog onDiscard={() => navigation.dispatch(leaving)} onKeep={() => setLeaving(null)} />}
    </>
  );
}
