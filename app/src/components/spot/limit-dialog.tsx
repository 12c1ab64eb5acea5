import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { Text } from "@/components/display/text";
import { MAX_CUSTOM_SPOTS } from "@/domain/map/custom-spots";

export function LimitDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t("map.custom.limitTitle", { max: MAX_CUSTOM_SPOTS })}
      actions={[{ label: t("common.close"), onPress: onClose }]}
      onClose={onClose}
    >
      <Text>{t("map.custom.limitMessage")}</Text>
    </Dialog>
  );
}
