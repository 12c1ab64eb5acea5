import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconDisc } from "@/components/display/icon-disc";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";

export function TorchSwitch({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={t("scan.torch")}
      onPress={() => onChange(!isOn)}
      style={styles.torch}
    >
      <IconDisc
        name={isOn ? "flashlight" : "flashlight-off"}
        size={60}
        color="onMedal"
        ground={isOn ? "gold" : "onHero"}
      />
      <Text variant="strong" color="onHero">
        {t("scan.torch")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ torch: { alignSelf: "center", alignItems: "center", gap: 4 } });
