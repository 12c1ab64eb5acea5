import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { Touchable } from "./touchable";

interface Props<Value> {
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function Segments<Value extends string | number>({ options, value, labelOf, onChange }: Props<Value>) {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.sunken }]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.primary }]}
        >
          <Text variant={option === value ? "strong" : "body"} color={option === value ? "onPrimary" : "text"} centered>
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 3, borderRadius: RADIUS },
  segment: { flex: 1, justifyContent: "center", borderRadius: RADIUS - 2 },
});
