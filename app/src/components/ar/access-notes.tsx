import { useTranslation } from "react-i18next";
import { IconLine } from "@/components/display/icon-line";
import { Button } from "@/components/form/button";
import { Banner } from "@/components/status/banner";
import type { IconName } from "@/constants/icons";
import type { ArAccess, Obstacle } from "@/hooks/ar/use-ar-access";
import { useOpenPhoneSettings } from "@/hooks/phone/use-permission";

const ICONS: Record<Obstacle, IconName> = {
  location: "map-marker-outline",
  camera: "camera-outline",
  photos: "image-plus-outline",
  off: "map-marker-off-outline",
  approximate: "map-marker-question-outline",
};

/** Says why each permission is needed, before the system asks for it. */
export function AccessRequest({ unasked, ask, isAsking }: ArAccess) {
  const { t } = useTranslation();
  return (
    <>
      {unasked.map((name) => (
        <IconLine key={name} icon={ICONS[name]}>
          {t(`ar.access.${name}.reason`)}
        </IconLine>
      ))}
      <Button label={t("ar.access.ask")} busy={isAsking} onPress={ask} />
    </>
  );
}

/** One banner for each obstacle. The last carries the way to the settings. */
export function ObstacleBanners({ obstacles }: { obstacles: Obstacle[] }) {
  const { t } = useTranslation();
  const openSettings = { label: t("common.openSettings"), onPress: useOpenPhoneSettings() };
  return obstacles.map((obstacle) => (
    <Banner
      key={obstacle}
      tone="caution"
      icon={ICONS[obstacle]}
      title={t(`ar.access.${obstacle}.missing`)}
      message={t(`ar.access.${obstacle}.reason`)}
      action={obstacle === obstacles.at(-1) ? openSettings : undefined}
    />
  ));
}
