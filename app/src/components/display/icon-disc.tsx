import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { useColors } from "@/hooks/display/use-colors";
import { Icon } from "./icon";

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  ground?: ColorName;
}

export function IconDisc({ name, size = 44, color = "primary", ground = "primaryTint" }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[ground] }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: "center", justifyContent: "center" } });
