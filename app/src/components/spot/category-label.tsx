import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import type { IconName } from "@/constants/icons";
import { PLACE_CATEGORY_ICONS, type PlaceCategory } from "@/domain/map/places";

export function CategoryLabel({ category, icon }: { category: PlaceCategory; icon?: IconName }) {
  const { t } = useTranslation();
  return (
    <Row gap={6} style={styles.label}>
      <Icon name={icon ?? PLACE_CATEGORY_ICONS[category]} size={20} color={category} />
      <Text variant="label" color={category}>
        {t(`spots.categories.${category}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
