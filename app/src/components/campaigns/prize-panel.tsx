import { textIn, type Campaign } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { IconDisc } from "@/components/display/icon-disc";
import { LabelledValue } from "@/components/display/labelled";
import { Ornament } from "@/components/display/ornament";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { GUTTER } from "@/constants/layout";
import { useLanguage } from "@/hooks/display/use-language";

export function PrizePanel({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const prize = textIn(useLanguage(), campaign, "prize");
  if (!prize) return null;
  return (
    <Panel>
      <Row gap={GUTTER}>
        <Ornament>
          <IconDisc name="gift-outline" color="accent" ground="accentTint" />
        </Ornament>

        <LabelledValue label={t("campaigns.prize")} value={prize} />
      </Row>
    </Panel>
  );
}
