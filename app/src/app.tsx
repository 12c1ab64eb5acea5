import { BIZUDPGothic_400Regular } from "@expo-google-fonts/biz-udpgothic/400Regular";
import { BIZUDPGothic_700Bold } from "@expo-google-fonts/biz-udpgothic/700Bold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { Language } from "@machiayumi/contract";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SessionProvider } from "@/components/session/session-provider";
import { CrashScreen } from "@/components/status/crash-screen";
import { PAPER_THEMES } from "@/constants/paper-themes";
import { useProfile } from "@/hooks/profile/use-profile";
import { RestartContext, useSession } from "@/hooks/session/use-session";
import { TRANSLATORS } from "@/i18n";
import { AppNavigation } from "@/navigation/app-navigation";
import type { Services } from "@/services";

/** Reports the walker's language upwards, so that the crash screen speaks it too. */
function Screens({ onLanguage }: { onLanguage: (language: Language) => void }) {
  const { system } = useSession();
  const { language } = useProfile();
  useLayoutEffect(() => onLanguage(language), [onLanguage, language]);
  useLayoutEffect(() => system.hideSplash(), [system]);
  return <AppNavigation />;
}

export function App({ services }: { services: Services }) {
  const theme = PAPER_THEMES[useColorScheme() === "dark" ? "dark" : "light"];
  const [language, setLanguage] = useState(services.system.preferredLanguage);
  const [launch, setLaunch] = useState(0);
  const restart = () => setLaunch((count) => count + 1);
  const [fontsLoaded, fontError] = useFonts({
    BIZUDPGothic_400Regular,
    BIZUDPGothic_700Bold,
    Inter_700Bold,
    ...MaterialCommunityIcons.font,
  });
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.palette.ground }}>
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <I18nextProvider i18n={TRANSLATORS[language]}>
            <StatusBar style="auto" />
            <ErrorBoundary
              key={launch}
              fallback={<CrashScreen onRestart={restart} />}
              onError={() => services.system.hideSplash()}
            >
              <RestartContext value={restart}>
                <SessionProvider services={services}>
                  <Screens onLanguage={setLanguage} />
                </SessionProvider>
              </RestartContext>
            </ErrorBoundary>
          </I18nextProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
