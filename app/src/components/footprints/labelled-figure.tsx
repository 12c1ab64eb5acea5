import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/display/text";
import type { ColorName } from "@/constants/colors";

interface Props {
  label: string;
  labelColor?: ColorName;
  children: ReactNode;
}

export function LabelledFigure({ label, labelColor = "quiet", children }: Props) {
  return (
    <View accessible style={{ flexGrow: 1 }}>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      {children}
    </View>
  );
}
