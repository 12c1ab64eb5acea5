import type { ArAsset, Spot } from "@machiayumi/contract";
import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";

export type TabParams = {
  Home: undefined;
  Map: { spotId?: string; routeId?: string } | undefined;
  Ar: undefined;
  Campaigns: undefined;
  Footprints: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  StepHistory: undefined;
  Ranking: undefined;
  Album: undefined;
  AlbumPhoto: { milestoneId: string };
  Settings: undefined;
  Terms: undefined;
  Privacy: undefined;
  SpotList: undefined;
  Routes: undefined;
  RouteDetail: { routeId: string };
  WalkDetail: { walkId: string };
  /** Copies rather than ids, so that a content sync cannot close the camera. */
  ArView: { spot: Spot; asset: ArAsset; bearingDeg: number };
  QrScan: undefined;
  CampaignDetail: { campaignId: string };
  CampaignEntry: { campaignId: string };
  Notices: undefined;
  NoticeDetail: { noticeId: string };
};

export interface ScreenProps<Name extends keyof (StackParams & TabParams)> {
  route: RouteProp<StackParams & TabParams, Name>;
}
