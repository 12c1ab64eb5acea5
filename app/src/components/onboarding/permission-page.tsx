import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/components/display/icon-disc";
import { Text } from "@/components/display/text";
import { Banner } from "@/components/status/banner";
import { useColors } from "@/hooks/display/use-colors";
import { usePermission } from "@/hooks/phone/use-permission";
import { OnboardingPage } from "./onboarding-page";

const ICONS = { health: "heart-pulse", motion: "walk", notifications: "bell-ring" } as const;

/** Gives the reason, then shows the system's prompt. The walker goes on whatever they answer there. */
export function PermissionPage({ name, onDone }: { name: keyof typeof ICONS; onDone: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { request } = usePermission(name);
  const [asking, setAsking] = useState(false);

  async function ask() {
    setAsking(true);
    await request();
    setAsking(false);
    onDone();
  }

  return (
    <OnboardingPage page={name} action={{ label: t("onboarding.allow"), busy: asking, onPress: () => void ask() }}>
      <View style={styles.reason}>
        <View style={[styles.halo, { backgroundColor: colors.primaryTint }]}>
          <IconDisc name={ICONS[name]} size={112} color="onHero" ground="hero" />
        </View>
        <Text role="heading" variant="title" centered>
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text>{t(`onboarding.${name}.body`)}</Text>
      </View>
      <Banner tone="info" icon="shield-check-outline" message={t(`onboarding.${name}.note`)} />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 16, padding: 12 },
  halo: { padding: 22, borderRadius: 78, marginBottom: 12 },
});
