import { NICKNAME_MAX_LENGTH } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import picture from "@/assets/brand/nickname.webp";
import { Illustration } from "@/components/display/illustration";
import { Text } from "@/components/display/text";
import { TextField } from "@/components/form/text-field";
import { Panel } from "@/components/layout/panel";
import { OptOutSwitch } from "@/components/profile/opt-out-switch";
import { LegalLinks } from "@/components/settings/about-links";
import { useNicknameForm } from "@/hooks/profile/use-nickname-form";
import { useChangeProfile, useWalker } from "@/hooks/profile/use-profile";
import { OnboardingPage } from "./onboarding-page";

export function NicknamePage({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { profile, pending } = useWalker();
  const fallback = profile.nickname;
  const { control, handleSubmit, errorText } = useNicknameForm({ initial: pending.nickname ?? "", fallback });
  const changeProfile = useChangeProfile();

  const submit = handleSubmit(({ nickname }) => {
    // An untouched default is not saved as a choice, or it would replace the name that a reinstall brings back.
    if (nickname === (pending.nickname ?? fallback)) onDone();
    else changeProfile.mutate({ nickname }, { onSuccess: onDone });
  });

  return (
    <OnboardingPage page="nickname" action={{ label: t("onboarding.next"), onPress: () => void submit() }}>
      <Panel cover={<Illustration source={picture} style={styles.cover} />}>
        <Text role="heading" variant="title">
          {t("onboarding.nickname.title")}
        </Text>
        <Text color="quiet">{t("onboarding.nickname.body")}</Text>
        <TextField
          control={control}
          name="nickname"
          label={t("settings.nickname.label")}
          placeholder={fallback}
          hint={t("onboarding.nickname.hint", { max: NICKNAME_MAX_LENGTH, fallback })}
          errorText={errorText}
          returnKeyType="done"
        />
        <Divider />
        <OptOutSwitch />
      </Panel>
      <Panel>
        <LegalLinks />
      </Panel>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 3 } });
