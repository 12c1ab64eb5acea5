import { textIn, type Campaign } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CampaignPicture } from "@/components/campaigns/campaign-picture";
import { Confetti } from "@/components/display/confetti";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { useAnnouncement } from "@/hooks/display/use-announcement";
import { useLanguage } from "@/hooks/display/use-language";
import { useSession } from "@/hooks/session/use-session";
import { EntryStage } from "./entry-stage";
import { Receipt } from "./receipt";

export function DoneStage({ campaign, receipt }: { campaign: Campaign; receipt: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { haptics } = useSession();
  useEffect(() => haptics.success(), [haptics]);
  useAnnouncement(t("entry.received"));

  const cover = (
    <View>
      <CampaignPicture campaign={campaign} style={styles.picture} />
      <Confetti />
    </View>
  );
  return (
    <EntryStage stage="done">
      <Panel cover={cover}>
        <View>
          <Text role="heading" variant="title" centered>
            {t("entry.received")}
          </Text>
          <Text centered>{textIn(language, campaign, "title")}</Text>
        </View>
        <Receipt campaign={campaign} number={receipt} />
      </Panel>
      <Button label={t("entry.finish")} onPress={() => navigation.goBack()} />
    </EntryStage>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 16 / 9 } });
