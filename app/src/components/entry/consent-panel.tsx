import { city, ENTRY_RETENTION_DAYS, textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/display/icon";
import { IconLine } from "@/components/display/icon-line";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Panel } from "@/components/layout/panel";
import { GUTTER, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { useLanguage } from "@/hooks/display/use-language";

export function ConsentPanel({ agreed, onChange }: { agreed: boolean; onChange: (agreed: boolean) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const cityName = textIn(useLanguage(), city, "name");
  return (
    <Panel title={t("entry.consent.title")}>
      <IconLine icon="shield-check-outline">{t("entry.consent.purpose", { city: cityName })}</IconLine>
      <IconLine icon="calendar-clock">{t("entry.consent.retention", { days: ENTRY_RETENTION_DAYS })}</IconLine>
      <IconLine icon="trash-can-outline">{t("entry.consent.deletion")}</IconLine>
      <Touchable
        role="checkbox"
        aria-checked={agreed}
        aria-label={t("entry.consent.agree")}
        onPress={() => onChange(!agreed)}
        style={[styles.agreement, { backgroundColor: colors.primaryTint }]}
      >
        <Icon name={agreed ? "checkbox-marked" : "checkbox-blank-outline"} size={30} color="primary" />
        <Text variant="strong">{t("entry.consent.agree")}</Text>
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  agreement: { flexDirection: "row", alignItems: "center", gap: 10, padding: GUTTER, borderRadius: RADIUS },
});
