import type { SpotCategory } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { CATEGORY_ICONS } from "@/constants/icons";

export function CategoryLabel({ category }: { category: SpotCategory }) {
  const { t } = useTranslation();
  return (
    <Row gap={6} style={styles.label}>
      <Icon name={CATEGORY_ICONS[category]} size={20} color={category} />
      <Text variant="label" color={category}>
        {t(`spots.categories.${category}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
