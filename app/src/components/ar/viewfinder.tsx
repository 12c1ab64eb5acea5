import { textIn, type ArAsset, type Spot } from "@machiayumi/contract";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TitleBar } from "@/components/layout/title-bar";
import { Banner } from "@/components/status/banner";
import type { Frame } from "@/domain/ar/placement";
import type { Pose } from "@/domain/ar/pose";
import { takeShot, type Shot } from "@/domain/ar/take-shot";
import { usePose } from "@/hooks/ar/use-pose";
import { useColors } from "@/hooks/display/use-colors";
import { useLanguage } from "@/hooks/display/use-language";
import { useAction } from "@/hooks/session/use-action";
import { useSession } from "@/hooks/session/use-session";
import type { CameraHandle } from "@/services/camera";
import { AimingHint, HintText } from "./aiming-hint";
import { Artwork } from "./artwork";
import { FloatingArtwork } from "./floating-artwork";
import { StorySheet } from "./story-sheet";
import { PointerArrow } from "./pointer-arrow";
import { ShutterBar } from "./shutter-bar";

interface Props {
  spot: Spot;
  asset: ArAsset;
  anchor: Pose;
  frame: Frame;
  onShot: (shot: Shot) => void;
  onRestart: () => void;
}

/** The live view. The camera and the sensors run for as long as it is mounted. */
export function Viewfinder({ spot, asset, anchor, frame, onShot, onRestart }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = textIn(useLanguage(), spot, "name");
  const { View: CameraView } = useSession().camera;
  const camera = useRef<CameraHandle>(null);
  const { pose, hasCompass } = usePose(anchor);
  const sight = { pose, anchor, frame };

  const [isCameraReady, setCameraReady] = useState(false);
  const [isArtworkReady, setArtworkReady] = useState(false);
  const [failure, setFailure] = useState<"cameraFailed" | "artworkFailed">();
  const [showsInfo, setShowsInfo] = useState(false);
  const isReady = isCameraReady && isArtworkReady && !failure;

  const shutter = useAction(async (session) => {
    const frozen = pose.get();
    if (camera.current && frozen) onShot(await takeShot(session, camera.current, { pose: frozen, anchor, frame }));
  });

  return (
    <>
      <CameraView ref={camera} onReady={() => setCameraReady(true)} onError={() => setFailure("cameraFailed")} />
      <FloatingArtwork {...sight} label={t("ar.view.artwork", { name })} onPress={() => setShowsInfo(true)}>
        <Artwork asset={asset} onDisplay={() => setArtworkReady(true)} onError={() => setFailure("artworkFailed")} />
      </FloatingArtwork>
      {isReady && <PointerArrow {...sight} />}

      <View style={{ backgroundColor: colors.scrim }}>
        <TitleBar title={name} color="onHero" />
      </View>
      <ShutterBar
        canShoot={isReady}
        isShooting={shutter.isPending}
        onShutter={shutter.mutate}
        onInfo={() => setShowsInfo(true)}
      >
        {isReady && <AimingHint {...sight} hasCompass={hasCompass} />}
        {!isReady && !failure && <HintText>{t("ar.view.preparing")}</HintText>}
        {failure && (
          <Banner
            tone="error"
            message={t(`ar.view.${failure}`)}
            action={{ label: t("common.retry"), onPress: onRestart }}
          />
        )}
      </ShutterBar>
      {showsInfo && <StorySheet spot={spot} asset={asset} onClose={() => setShowsInfo(false)} />}
    </>
  );
}
