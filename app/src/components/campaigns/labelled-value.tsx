import { View } from "react-native";
import { Text } from "@/components/display/text";

export function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}
