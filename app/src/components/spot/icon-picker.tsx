import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/components/display/icon-disc";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { CUSTOM_SPOT_ICON_NAMES, CUSTOM_SPOT_ICONS, type CustomSpotIcon } from "@/constants/pins";

export function IconPicker({ value, onChange }: { value: CustomSpotIcon; onChange: (icon: CustomSpotIcon) => void }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden spread>
        <Text variant="strong">{t("map.custom.icon")}</Text>
        <Text variant="label" color="mySpot">
          {t(`spots.icons.${value}`)}
        </Text>
      </Row>
      <View role="radiogroup" aria-label={t("map.custom.icon")} style={styles.grid}>
        {CUSTOM_SPOT_ICON_NAMES.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`spots.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={styles.cell}
          >
            <IconDisc
              name={CUSTOM_SPOT_ICONS[icon]}
              color={icon === value ? "panel" : "quiet"}
              ground={icon === value ? "mySpot" : "sunken"}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginTop: 2 },
  cell: { width: "16.6%", alignItems: "center", paddingVertical: 4 },
});
