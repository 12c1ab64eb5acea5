import { ENTRY_RETENTION_DAYS } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { IconDisc } from "@/components/display/icon-disc";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { Screen } from "@/components/layout/screen";
import { useHealthName } from "@/hooks/display/use-health-name";

const TOPICS = [
  { topic: "health", icon: "heart-pulse" },
  { topic: "sent", icon: "cloud-upload-outline" },
  { topic: "shown", icon: "podium" },
  { topic: "kept", icon: "cellphone-lock" },
  { topic: "entries", icon: "gift-outline" },
  { topic: "deletion", icon: "trash-can-outline" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const health = useHealthName();
  return (
    <Screen title={t("privacy.title")}>
      {TOPICS.map(({ topic, icon }) => (
        <Panel key={topic}>
          <Row gap={10}>
            <IconDisc name={icon} size={40} />
            <Text role="heading" variant="strong">
              {t(`privacy.${topic}.title`)}
            </Text>
          </Row>
          <Text>{t(`privacy.${topic}.body`, { days: ENTRY_RETENTION_DAYS, health })}</Text>
        </Panel>
      ))}
    </Screen>
  );
}
