import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { Text } from "@/components/display/text";
import type { ColorName } from "@/constants/colors";

interface Props {
  label: string;
  labelColor?: ColorName;
  /** Keeps the figures beside it from shifting as this one changes. */
  minWidth?: DimensionValue;
  children: ReactNode;
}

export function LabelledFigure({ label, labelColor = "quiet", minWidth, children }: Props) {
  return (
    <View accessible style={{ flexGrow: 1, minWidth }}>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      {children}
    </View>
  );
}
