import { CHECKIN_RADIUS_M, textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dialog } from "@/components/dialog/dialog";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import type { ButtonProps } from "@/components/form/button";
import type { IconName } from "@/constants/icons";
import type { ScanRefusal } from "@/domain/scan/read-code";
import { useColors } from "@/hooks/display/use-colors";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import { useOpenPhoneSettings } from "@/hooks/phone/use-permission";
import { useLeaveForCampaign } from "@/hooks/scan/use-leave-for-campaign";
import { distanceText } from "@/utils/format";

const ICONS: Record<ScanRefusal["kind"], IconName> = {
  too_far: "map-marker-distance",
  position_too_rough: "crosshairs-question",
  location_denied: "map-marker-off-outline",
  location_off: "map-marker-off-outline",
  location_approximate: "crosshairs-question",
  campaign_not_started: "calendar-clock",
  campaign_ended: "flag-checkered",
  needs_no_stamps: "shoe-print",
  spot_not_in_campaign: "map-marker-question-outline",
  unknown_campaign: "gift-off-outline",
  unknown_spot: "map-marker-question-outline",
  offline: "cloud-off-outline",
};

function useWords(refusal: ScanRefusal): { title: string; message: string } {
  const { t } = useTranslation();
  const language = useLanguage();
  const { day } = useDateFormats();

  switch (refusal.kind) {
    case "offline":
      return { title: t("common.offline"), message: t("scan.offlineHint") };
    case "too_far": {
      const spot = textIn(language, refusal.spot, "name");
      const facts = { spot, distance: distanceText(refusal.distanceM), radius: CHECKIN_RADIUS_M };
      return { title: t("scan.tooFar.title"), message: t("scan.tooFar.message", facts) };
    }
    case "campaign_not_started": {
      const facts = { campaign: textIn(language, refusal.campaign, "title"), date: day(refusal.campaign.startsAt) };
      return { title: t("scan.notStarted.title"), message: t("scan.notStarted.message", facts) };
    }
    case "campaign_ended": {
      const facts = { campaign: textIn(language, refusal.campaign, "title"), date: day(refusal.campaign.endsAt) };
      return { title: t("scan.ended.title"), message: t("scan.ended.message", facts) };
    }
    default:
      return { title: t(`scan.refusals.${refusal.kind}.title`), message: t(`scan.refusals.${refusal.kind}.message`) };
  }
}

function useWaysForward(refusal: ScanRefusal, onRetry: () => void): ButtonProps[] {
  const { t } = useTranslation();
  const openSettings = useOpenPhoneSettings();
  const leaveForCampaign = useLeaveForCampaign();
  const retry = { label: t("common.retry"), onPress: onRetry };

  switch (refusal.kind) {
    case "location_denied":
    case "location_off":
    case "location_approximate":
      return [
        { label: t("common.openSettings"), onPress: openSettings },
        { ...retry, kind: "secondary" },
      ];
    case "offline":
    case "position_too_rough":
      return [retry];
    case "unknown_campaign":
    case "unknown_spot":
      return [];
    default:
      return [{ label: t("scan.seeCampaign"), onPress: () => leaveForCampaign(refusal.campaign.id) }];
  }
}

interface Props {
  refusal: ScanRefusal;
  onRetry: () => void;
  onClose: () => void;
}

export function RefusalDialog({ refusal, onRetry, onClose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, message } = useWords(refusal);
  const waysForward = useWaysForward(refusal, onRetry);
  return (
    <Dialog
      title={title}
      cover={
        <View style={[styles.cover, { backgroundColor: colors.cautionTint }]}>
          <Icon name={ICONS[refusal.kind]} size={56} color="caution" />
        </View>
      }
      actions={[...waysForward, { label: t("common.close"), kind: "plain", onPress: onClose }]}
      onClose={onClose}
    >
      <Text>{message}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: "center", paddingVertical: 24 } });
