import { city, cityDateOf, textIn, type Notice } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/components/display/icon-disc";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { GUTTER, PANEL_INSET } from "@/constants/layout";
import { linksIn, splitAtLinks } from "@/domain/notices/links";
import { useColors } from "@/hooks/display/use-colors";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import { useOpenLink } from "@/hooks/notices/use-notices";

const BLANK_LINE = /\r?\n\s*\n/;

function Letterhead({ notice }: { notice: Notice }) {
  const colors = useColors();
  const language = useLanguage();
  const dates = useDateFormats();
  const publishedAt = Date.parse(notice.publishedAt);
  return (
    <View style={[styles.letterhead, { backgroundColor: colors.hero }]}>
      <Row gap={GUTTER}>
        <Ornament>
          <IconDisc name="bullhorn" color="hero" ground="onHero" />
        </Ornament>
        <View style={styles.sender}>
          <Text variant="strong" color="onHero">
            {textIn(language, city, "name")}
          </Text>
          <Text variant="caption" color="onHeroQuiet">
            {`${dates.fullDay(cityDateOf(publishedAt))} ${dates.time(publishedAt)}`}
          </Text>
        </View>
      </Row>
      <Text role="heading" variant="title" color="onHero">
        {textIn(language, notice, "title")}
      </Text>
    </View>
  );
}

function Paragraph({ children }: { children: string }) {
  const openLink = useOpenLink();
  return (
    <Text selectable>
      {splitAtLinks(children).map(({ text, url }, index) =>
        url ? (
          <Text key={index} role="link" color="primary" onPress={() => openLink(url)} style={styles.link}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** A link in running text is a small target, so each also gets a row. */
function LinkRows({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (urls.length === 0) return null;
  return (
    <Panel>
      {urls.map((url) => (
        <ListRow key={url} icon="open-in-new" label={t("notices.openLink")} hint={url} onPress={() => openLink(url)} />
      ))}
    </Panel>
  );
}

export function NoticeArticle({ notice }: { notice: Notice }) {
  const body = textIn(useLanguage(), notice, "body");
  return (
    <>
      <Panel cover={<Letterhead notice={notice} />}>
        <View style={styles.body}>
          {body.split(BLANK_LINE).map((paragraph, index) => (
            <Paragraph key={index}>{paragraph}</Paragraph>
          ))}
        </View>
      </Panel>
      <LinkRows urls={linksIn(body)} />
    </>
  );
}

const styles = StyleSheet.create({
  letterhead: { gap: GUTTER, paddingHorizontal: PANEL_INSET, paddingVertical: 18 },
  sender: { flex: 1 },
  body: { gap: 18, paddingVertical: 4 },
  link: { textDecorationLine: "underline" },
});
