import { StyleSheet, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the children to both ends, and wraps them when large text leaves no room. */
  spread?: boolean;
}

export function Row({ gap = 8, spread, style, ...props }: Props) {
  return <View style={[styles.row, { columnGap: gap }, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between", flexWrap: "wrap" },
});
