import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import type { ColorName } from "@/constants/colors";
import { PANEL_INSET, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";

interface Props {
  index: number;
  count: number;
  ground?: ColorName;
  children: ReactNode;
}

/** One row of a long list. Together the rows look like a single panel. */
export function PanelSlice({ index, count, ground = "panel", children }: Props) {
  const colors = useColors();
  const isLast = index === count - 1;
  return (
    <View
      style={[styles.slice, index === 0 && styles.first, isLast && styles.last, { backgroundColor: colors[ground] }]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: PANEL_INSET },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
});
