import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { Banner } from "@/components/status/banner";
import { GUTTER } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/display/use-announcement";
import { useColors } from "@/hooks/display/use-colors";

/** The line under the viewfinder. */
export function ScanStatus({ isBusy, sawOtherCode }: { isBusy: boolean; sawOtherCode: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();

  // No dialog opens for these, so nothing else would draw a screen reader to them.
  useAnnouncement(sawOtherCode ? t("scan.notAppCode.title") : null);
  useAnnouncement(isBusy ? t("scan.busy") : null);

  if (isBusy) {
    return (
      <Panel>
        <Row accessible role="progressbar" aria-label={t("scan.busy")} gap={GUTTER}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text>{t("scan.busy")}</Text>
        </Row>
      </Panel>
    );
  }
  return sawOtherCode ? (
    <Banner
      tone="caution"
      icon="qrcode-remove"
      title={t("scan.notAppCode.title")}
      message={t("scan.notAppCode.message")}
    />
  ) : (
    <Text variant="strong" color="onHero" centered>
      {t("scan.aim")}
    </Text>
  );
}
