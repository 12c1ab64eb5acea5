import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { useColors } from "@/hooks/display/use-colors";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Marks that something new is behind the button. The label must say so too. */
  dot?: boolean;
}

export function IconButton({ icon, label, color, dot, style, ...props }: Props) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} style={[styles.button, props.disabled && styles.disabled, style]} {...props}>
      <Icon name={icon} size={28} color={color} />
      {dot && <View style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.ground }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.35 },
  dot: { position: "absolute", top: 8, right: 9, width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
