import { View, type ViewProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { Text } from "./text";

interface Props extends ViewProps {
  label: string;
  labelColor?: ColorName;
}

/** A figure or a text under its small label. In a row, it takes its share of the width. */
export function Labelled({ label, labelColor = "quiet", style, children, ...props }: Props) {
  return (
    <View accessible style={[{ flexGrow: 1, flexShrink: 1 }, style]} {...props}>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <Labelled label={label} aria-label={`${label}, ${value}`}>
      <Text variant="strong">{value}</Text>
    </Labelled>
  );
}
