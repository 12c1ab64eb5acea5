import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import healthPicture from "@/assets/brand/health.webp";
import motionPicture from "@/assets/brand/motion.webp";
import noticesPicture from "@/assets/brand/notices.webp";
import { Illustration } from "@/components/display/illustration";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Banner } from "@/components/status/banner";
import { useHealthName } from "@/hooks/display/use-health-name";
import { usePermission } from "@/hooks/phone/use-permission";
import { OnboardingPage } from "./onboarding-page";

const PICTURES = { health: healthPicture, motion: motionPicture, notifications: noticesPicture };

/** Gives the reason, then shows the system's prompt. The walker goes on whatever they answer there. */
export function PermissionPage({ name, onDone }: { name: keyof typeof PICTURES; onDone: () => void }) {
  const { t } = useTranslation();
  const health = useHealthName();
  const { request } = usePermission(name);
  const [asking, setAsking] = useState(false);

  async function ask() {
    setAsking(true);
    await request();
    setAsking(false);
    onDone();
  }

  return (
    <OnboardingPage page={name} action={{ label: t("onboarding.next"), busy: asking, onPress: () => void ask() }}>
      <Panel cover={<Illustration source={PICTURES[name]} style={styles.cover} />}>
        <Text role="heading" variant="title">
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text>{t(`onboarding.${name}.body`, { health })}</Text>
      </Panel>
      <Banner tone="info" icon="shield-check-outline" message={t(`onboarding.${name}.note`)} />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 3 / 2 } });
