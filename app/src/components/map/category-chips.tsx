import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { chosenCategoriesAtom } from "@/atoms/map";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { GUTTER } from "@/constants/layout";
import { PLACE_CATEGORIES, PLACE_CATEGORY_ICONS, type PlaceCategory } from "@/domain/map/places";
import { useColors } from "@/hooks/display/use-colors";
import { useFloatingStyle } from "@/hooks/map/use-floating-style";

interface ChipProps {
  label: string;
  icon?: IconName;
  color: ColorName;
  checked: boolean;
  onPress: () => void;
}

function Chip({ label, icon, color, checked, onPress }: ChipProps) {
  const ground = useColors()[color];
  const floating = useFloatingStyle();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[floating, styles.chip, checked && { backgroundColor: ground, borderColor: ground }]}
    >
      {icon && <Icon name={icon} size={20} color={checked ? "panel" : color} />}
      <Text variant="label" color={checked ? "panel" : "text"}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Runs from one edge of the screen to the other. */
export function CategoryChips() {
  const { t } = useTranslation();
  const [chosen, setChosen] = useAtom(chosenCategoriesAtom);
  const toggle = (category: PlaceCategory) =>
    setChosen(chosen.includes(category) ? chosen.filter((other) => other !== category) : [...chosen, category]);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      <Chip label={t("map.chips.all")} color="primary" checked={chosen.length === 0} onPress={() => setChosen([])} />
      {PLACE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`map.chips.${category}`)}
          icon={PLACE_CATEGORY_ICONS[category]}
          color={category}
          checked={chosen.includes(category)}
          onPress={() => toggle(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 },
  chip: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, paddingHorizontal: 12 },
});
