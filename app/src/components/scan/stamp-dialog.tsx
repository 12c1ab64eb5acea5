import { textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GoalBars } from "@/components/campaigns/goal-bars";
import { NextStep } from "@/components/campaigns/next-step";
import { Dialog } from "@/components/dialog/dialog";
import { Confetti } from "@/components/display/confetti";
import { LabelledValue } from "@/components/display/labelled";
import { emblemOf } from "@/components/stamps/emblems";
import { Stamp } from "@/components/stamps/stamp";
import { StampPress } from "@/components/stamps/stamp-press";
import type { StampOutcome } from "@/domain/campaigns/check-in";
import { useStanding } from "@/hooks/campaigns/use-campaigns";
import { useColors } from "@/hooks/display/use-colors";
import { useLanguage } from "@/hooks/display/use-language";
import { useLeaveForCampaign } from "@/hooks/scan/use-leave-for-campaign";

interface Props {
  outcome: StampOutcome;
  onClose: () => void;
}

export function StampDialog({ outcome: { campaign, spot, checkin, isNew }, onClose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const leaveForCampaign = useLeaveForCampaign();
  const standing = useStanding(campaign);
  if (!standing) return null;

  const place = campaign.requiredCheckins.indexOf(spot.id);
  const stamp = <Stamp emblem={emblemOf(spot)} place={place} at={checkin.at} size={168} />;
  const isComplete = standing.stampsLeft === 0;
  const newStampTitle = t(isComplete ? "scan.cardComplete" : "scan.stamped");
  return (
    <Dialog
      title={isNew ? newStampTitle : t("scan.alreadyStamped")}
      cover={
        <View style={[styles.paper, { backgroundColor: colors.ground }]}>
          {isNew ? <StampPress>{stamp}</StampPress> : stamp}
          {isNew && isComplete && <Confetti />}
        </View>
      }
      actions={[
        { label: t("scan.seeCard"), onPress: () => leaveForCampaign(campaign.id) },
        { label: t("common.close"), kind: "plain", onPress: onClose },
      ]}
      onClose={onClose}
    >
      <LabelledValue label={textIn(language, campaign, "title")} value={textIn(language, spot, "name")} />
      <GoalBars standing={standing} />
      <NextStep standing={standing} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ paper: { alignItems: "center", paddingVertical: 20, overflow: "hidden" } });
