import { StackActions, useNavigation } from "@react-navigation/native";

/** Swaps the scanner for a campaign's detail, or returns to the detail that opened the scanner. */
export function useLeaveForCampaign(): (campaignId: string) => void {
  const navigation = useNavigation();
  return (campaignId) => navigation.dispatch(StackActions.popTo("CampaignDetail", { campaignId }));
}
