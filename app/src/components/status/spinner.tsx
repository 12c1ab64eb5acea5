import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { useColors } from "@/hooks/display/use-colors";

export function Spinner({ label }: { label?: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = label ?? t("common.loading");
  return (
    <View accessible role="progressbar" aria-label={text} style={styles.box}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="quiet" centered>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: "center", gap: 12, paddingVertical: 32 } });
