import { campaignPeriod, textIn, type Campaign } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { GUTTER, RADIUS } from "@/constants/layout";
import type { Standing } from "@/domain/campaigns/standing";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import { CampaignLink } from "./campaign-link";
import { CampaignPicture } from "./campaign-picture";
import { CampaignPoster } from "./campaign-poster";
import { GoalBars } from "./goal-bars";
import { NextStep } from "./next-step";

function CardFoot({ standing }: { standing: Standing }) {
  return (
    <Row>
      <View style={styles.texts}>
        <NextStep standing={standing} />
      </View>
      <Icon name="chevron-right" color="quiet" />
    </Row>
  );
}

function Card({ standing }: { standing: Standing }) {
  return (
    <Panel cover={<CampaignPoster standing={standing} />}>
      <GoalBars standing={standing} />
      <CardFoot standing={standing} />
    </Panel>
  );
}

function CompactCard({ standing }: { standing: Standing }) {
  const language = useLanguage();
  const { range } = useDateFormats();
  const { campaign } = standing;
  return (
    <Panel>
      <Row gap={GUTTER}>
        <Ornament>
          <CampaignPicture campaign={campaign} style={styles.thumbnail} />
        </Ornament>
        <View style={styles.texts}>
          <Text variant="strong">{textIn(language, campaign, "title")}</Text>
          <Text variant="caption" color="quiet">
            {range(campaignPeriod(campaign))}
          </Text>
        </View>
      </Row>
      <CardFoot standing={standing} />
    </Panel>
  );
}

export function CampaignSection({
  name,
  campaigns,
}: {
  name: "running" | "upcoming" | "ended";
  campaigns: Campaign[];
}) {
  const { t } = useTranslation();
  if (campaigns.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="strong" style={styles.heading}>
        {t(`campaigns.sections.${name}`)}
      </Text>
      {campaigns.map((campaign) => (
        <CampaignLink key={campaign.id} campaign={campaign} as={name === "ended" ? CompactCard : Card} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4, marginBottom: -4, marginLeft: 2 },
  texts: { flex: 1 },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS },
});
