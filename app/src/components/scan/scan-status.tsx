import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ActivityIndicator } from "react-native";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { Banner } from "@/components/status/banner";
import { GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";

/** The line under the viewfinder. */
export function ScanStatus({ isBusy, sawOtherCode }: { isBusy: boolean; sawOtherCode: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();

  // No dialog opens for this outcome, so nothing else would draw a screen reader to it.
  useEffect(() => {
    if (sawOtherCode) AccessibilityInfo.announceForAccessibility(t("scan.notAppCode.title"));
  }, [sawOtherCode, t]);

  if (isBusy) {
    return (
      <Panel>
        <Row accessible role="progressbar" aria-label={t("scan.busy")} aria-live="polite" gap={GUTTER}>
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
