import { useTranslation } from "react-i18next";
import { FootprintSettings } from "@/components/footprints/footprint-settings";
import { Panel } from "@/components/layout/panel";
import { Screen } from "@/components/layout/screen";
import { NotificationSettings } from "@/components/notices/notification-settings";
import { LanguageSwitch } from "@/components/profile/language-switch";
import { ProfileControls } from "@/components/profile/profile-controls";
import { AboutLinks } from "@/components/settings/about-links";
import { DeleteData } from "@/components/settings/delete-data";
import { StepSettings } from "@/components/steps/step-settings";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      <Panel title={t("settings.profile")}>
        <ProfileControls />
      </Panel>
      <StepSettings />
      <FootprintSettings />
      <NotificationSettings />
      <Panel title={t("settings.language")}>
        <LanguageSwitch />
      </Panel>
      <AboutLinks />
      <DeleteData />
    </Screen>
  );
}
