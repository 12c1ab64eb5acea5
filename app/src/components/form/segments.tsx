import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { useLargeText } from "@/hooks/display/use-large-text";
import { Touchable } from "./touchable";

interface Props<Value> {
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function Segments<Value extends string | number>({ options, value, labelOf, onChange }: Props<Value>) {
  const colors = useColors();
  // Equal widths would break a large word in two, so each then takes what it needs and the row wraps.
  const flexBasis = useLargeText() ? "auto" : 0;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.sunken }]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, { flexBasis }, option === value && { backgroundColor: colors.primary }]}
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
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3, borderRadius: RADIUS },
  segment: { flexGrow: 1, paddingHorizontal: 4, justifyContent: "center", borderRadius: RADIUS - 2 },
});
