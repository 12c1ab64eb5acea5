import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "@/components/display/icon";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { Touchable } from "./touchable";

const LOOKS = {
  primary: { ground: "primary", ink: "onPrimary" },
  secondary: { ground: "primaryTint", ink: "primary" },
  danger: { ground: "accent", ink: "onAccent" },
  plain: { ground: null, ink: "primary" },
  disabled: { ground: "sunken", ink: "quiet" },
} satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: Exclude<keyof typeof LOOKS, "disabled">;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = "primary", icon, disabled = false, busy = false, style }: ButtonProps) {
  const colors = useColors();
  const { ground, ink } = LOOKS[disabled ? "disabled" : kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && (
          <Ornament>
            <Icon name={icon} color={ink} />
          </Ornament>
        )
      )}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
});
