import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { Icon } from "./icon";
import { Ornament } from "./ornament";
import { Text } from "./text";

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  children: string;
}

export function IconLine({ icon, iconColor = "primary", children }: Props) {
  return (
    <View style={styles.line}>
      <Ornament>
        <Icon name={icon} size={26} color={iconColor} />
      </Ornament>
      <Text>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row", gap: 10 } });
