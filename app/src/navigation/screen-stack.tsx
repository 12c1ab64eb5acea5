import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import type { StackParams } from "@/constants/routes";
import { useWalker } from "@/hooks/profile/use-profile";
import { AlbumPhotoScreen } from "@/screens/album-photo-screen";
import { AlbumScreen } from "@/screens/album-screen";
import { OnboardingScreen } from "@/screens/onboarding-screen";
import { PrivacyScreen } from "@/screens/privacy-screen";
import { RankingScreen } from "@/screens/ranking-screen";
import { SettingsScreen } from "@/screens/settings-screen";
import { StepHistoryScreen } from "@/screens/step-history-screen";
import { TermsScreen } from "@/screens/terms-screen";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackParams>();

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
          <Stack.Screen name="AlbumPhoto" component={AlbumPhotoScreen} />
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
