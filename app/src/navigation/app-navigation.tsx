import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useState } from "react";
import { OverlayHost } from "@/components/dialog/overlay";
import { Toast } from "@/components/status/toast";
import { useColors } from "@/hooks/display/use-colors";
import { useKeepRecording } from "@/hooks/footprints/use-keep-recording";
import { useNoticeDelivery } from "@/hooks/notices/use-notice-delivery";
import { usePrivacyLink } from "@/hooks/phone/use-privacy-link";
import { useForegroundSync } from "@/hooks/session/use-sync";
import { ScreenStack } from "./screen-stack";

/** What goes on whichever screen is open. Some of it navigates, so it starts once the screens are ready. */
function OngoingWork() {
  useForegroundSync();
  useKeepRecording();
  useNoticeDelivery();
  usePrivacyLink();
  return null;
}

export function AppNavigation() {
  const colors = useColors();
  const [isReady, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
      onReady={() => setReady(true)}
    >
      <OverlayHost>
        <ScreenStack />
      </OverlayHost>
      <Toast />
      {isReady && <OngoingWork />}
    </NavigationContainer>
  );
}
