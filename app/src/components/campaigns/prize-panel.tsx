import { textIn, type Campaign } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/components/display/icon-disc";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { GUTTER } from "@/constants/layout";
import { useLanguage } from "@/hooks/display/use-language";
import { LabelledValue } from "./labelled-value";

export function PrizePanel({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const prize = textIn(useLanguage(), campaign, "prize");
  if (!prize) return null;
  return (
    <Panel>
      <Row gap={GUTTER}>
        <IconDisc name="gift-outline" color="accent" ground="accentTint" />
        <View style={styles.texts}>
          <LabelledValue label={t("campaigns.prize")} value={prize} />
        </View>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
