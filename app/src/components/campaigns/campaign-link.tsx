import type { Campaign } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import type { ComponentType } from "react";
import { Touchable } from "@/components/form/touchable";
import type { Standing } from "@/domain/campaigns/standing";
import { useStanding } from "@/hooks/campaigns/use-campaigns";

interface Props {
  campaign: Campaign;
  /** Draws the campaign: as a card, a row or a banner. */
  as: ComponentType<{ standing: Standing }>;
}

/** Opens the campaign's detail. */
export function CampaignLink({ campaign, as: Summary }: Props) {
  const navigation = useNavigation();
  const standing = useStanding(campaign);
  if (!standing) return null;
  return (
    <Touchable onPress={() => navigation.navigate("CampaignDetail", { campaignId: campaign.id })}>
      <Summary standing={standing} />
    </Touchable>
  );
}
