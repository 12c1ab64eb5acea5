import { StyleSheet } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { RADIUS } from "@/constants/layout";
import type { Standing } from "@/domain/campaigns/standing";
import { useCampaigns } from "@/hooks/campaigns/use-campaigns";
import { useNextStep } from "@/hooks/campaigns/use-next-step";
import { CampaignLink } from "./campaign-link";
import { CampaignPoster } from "./campaign-poster";

function PosterWithNextStep({ standing }: { standing: Standing }) {
  return (
    <CampaignPoster standing={standing} style={styles.poster}>
      <Row>
        <Text color="onHero" style={styles.nextStep}>
          {useNextStep(standing)}
        </Text>
        <Icon name="chevron-right" color="onHero" />
      </Row>
    </CampaignPoster>
  );
}

/** Home's banner: the running campaign that heads the Campaigns tab. */
export function CampaignBanner() {
  const campaign = useCampaigns()?.running[0];
  return campaign ? <CampaignLink campaign={campaign} as={PosterWithNextStep} /> : null;
}

const styles = StyleSheet.create({ poster: { paddingTop: 48, borderRadius: RADIUS }, nextStep: { flex: 1 } });
