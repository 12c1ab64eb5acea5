import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import type { StackParams } from "@/constants/routes";
import { useWalker } from "@/hooks/profile/use-profile";
import { AlbumPhotoScreen } from "@/screens/album-photo-screen";
import { AlbumScreen } from "@/screens/album-screen";
import { ArViewScreen } from "@/screens/ar-view-screen";
import { CampaignDetailScreen } from "@/screens/campaign-detail-screen";
import { CampaignEntryScreen } from "@/screens/campaign-entry-screen";
import { NoticeDetailScreen } from "@/screens/notice-detail-screen";
import { NoticesScreen } from "@/screens/notices-screen";
import { OnboardingScreen } from "@/screens/onboarding-screen";
import { PrivacyScreen } from "@/screens/privacy-screen";
import { QrScanScreen } from "@/screens/qr-scan-screen";
import { RankingScreen } from "@/screens/ranking-screen";
import { RouteDetailScreen } from "@/screens/route-detail-screen";
import { RoutesScreen } from "@/screens/routes-screen";
import { SettingsScreen } from "@/screens/settings-screen";
import { SpotListScreen } from "@/screens/spot-list-screen";
import { StepHistoryScreen } from "@/screens/step-history-screen";
import { TermsScreen } from "@/screens/terms-screen";
import { WalkDetailScreen } from "@/screens/walk-detail-screen";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackParams>();

// iOS can take a swipe from anywhere as "back". Where a finger pans, only a swipe from the edge may be.
const PANNED = { fullScreenGestureEnabled: false };

export function ScreenStack() {
  const { onboarded } = useWalker();
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="StepHistory" component={StepHistoryScreen} />
          <Stack.Screen name="Ranking" component={RankingScreen} />
          <Stack.Screen name="Album" component={AlbumScreen} />
          <Stack.Screen name="AlbumPhoto" component={AlbumPhotoScreen} options={PANNED} />
          <Stack.Screen name="SpotList" component={SpotListScreen} />
          <Stack.Screen name="Routes" component={RoutesScreen} />
          <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
          <Stack.Screen name="QrScan" component={QrScanScreen} />
          <Stack.Screen name="CampaignDetail" component={CampaignDetailScreen} />
          <Stack.Screen name="CampaignEntry" component={CampaignEntryScreen} />
          <Stack.Screen name="WalkDetail" component={WalkDetailScreen} options={PANNED} />
          <Stack.Screen name="ArView" component={ArViewScreen} options={PANNED} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
          <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
