import { city, textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import logo from "@/assets/brand/logo.png";
import welcome from "@/assets/brand/welcome.webp";
import { IconLine } from "@/components/display/icon-line";
import { Illustration } from "@/components/display/illustration";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { LanguageSwitch } from "@/components/profile/language-switch";
import { useLanguage } from "@/hooks/display/use-language";
import { OnboardingPage } from "./onboarding-page";

export function WelcomePage({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const cityName = textIn(useLanguage(), city, "name");
  return (
    <OnboardingPage page="welcome" action={{ label: t("onboarding.welcome.agree"), onPress: onDone }}>
      <LanguageSwitch />
      <Panel cover={<Illustration source={welcome} style={styles.cover} />}>
        <Row gap={12}>
          <Ornament>
            <Illustration source={logo} style={styles.logo} />
          </Ornament>
          <View style={styles.names}>
            <Text role="heading" variant="headline" maxFontSizeMultiplier={1.3}>
              {t("common.appName")}
            </Text>
            <Text variant="caption" color="quiet">
              {t("onboarding.welcome.official", { city: cityName })}
            </Text>
          </View>
        </Row>
      </Panel>
      <Panel title={t("onboarding.welcome.safetyTitle")} ground="cautionTint">
        <IconLine icon="cellphone-off" iconColor="caution">
          {t("onboarding.welcome.noWalking")}
        </IconLine>
        <IconLine icon="hand-back-left-outline" iconColor="caution">
          {t("onboarding.welcome.stopFirst")}
        </IconLine>
        <IconLine icon="heart-outline" iconColor="caution">
          {t("onboarding.welcome.ownPace")}
        </IconLine>
      </Panel>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 / 2 },
  logo: { width: 56, height: 56 },
  names: { flex: 1 },
});
