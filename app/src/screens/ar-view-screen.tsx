import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { arSafetyAcceptedAtom } from "@/atoms/ar";
import { PhotoPreview } from "@/components/ar/photo-preview";
import { SafetyDialog } from "@/components/ar/safety-dialog";
import { Viewfinder } from "@/components/ar/viewfinder";
import { NightScreen } from "@/components/layout/night-screen";
import type { ScreenProps } from "@/constants/routes";
import { anchorAt, type Frame } from "@/domain/ar/placement";
import type { Shot } from "@/domain/ar/take-shot";
import { useTemporaryFile } from "@/hooks/ar/use-temporary-file";
import { useSignal } from "@/hooks/phone/use-signal";
import { useSession } from "@/hooks/session/use-session";

/** It is handed all that it shows, so neither a new fix nor a content sync changes what the walker is looking at. */
export function ArViewScreen({ route }: ScreenProps<"ArView">) {
  const { spot, asset, bearingDeg } = route.params;
  const anchor = anchorAt(bearingDeg, asset.heightM);
  const isFocused = useIsFocused();
  const isForeground = useSignal(useSession().foreground);
  const [safetyAccepted, setSafetyAccepted] = useAtom(arSafetyAcceptedAtom);
  const [frame, setFrame] = useState<Frame>();
  const [shot, holdShot] = useTemporaryFile<Shot>();
  const [attempt, setAttempt] = useState(0);
  const isLive = safetyAccepted && isFocused && isForeground && !shot;

  return (
    <NightScreen>
      <View
        testID="ar-frame"
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      >
        {isLive && frame && (
          <Viewfinder
            key={attempt}
            spot={spot}
            asset={asset}
            anchor={anchor}
            frame={frame}
            onShot={holdShot}
            onRestart={() => setAttempt(attempt + 1)}
          />
        )}
        {shot && <PhotoPreview key={shot.uri} shot={shot} asset={asset} onClose={() => holdShot(null)} />}
      </View>
      {!safetyAccepted && <SafetyDialog onAccept={() => setSafetyAccepted(true)} />}
    </NightScreen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
