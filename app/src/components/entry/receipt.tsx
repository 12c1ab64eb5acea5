import { entryDeadline, type Campaign } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { GUTTER, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { useDateFormats } from "@/hooks/display/use-language";

export function Receipt({ campaign, number }: { campaign: Campaign; number: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { day } = useDateFormats();
  const digitByDigit = Array.from(number.replace("-", "")).join(" ");
  return (
    <>
      <View
        accessible
        aria-label={`${t("entry.receipt")}, ${digitByDigit}`}
        style={[styles.ticket, { backgroundColor: colors.successTint, borderColor: colors.success }]}
      >
        <Text variant="label" color="success">
          {t("entry.receipt")}
        </Text>
        <Text variant="figureLarge" maxFontSizeMultiplier={1.3} selectable>
          {number}
        </Text>
      </View>
      <Text color="quiet">{t("entry.receiptHint", { date: day(entryDeadline(campaign)) })}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: "center", padding: GUTTER, borderWidth: 1.5, borderStyle: "dashed", borderRadius: RADIUS },
});
