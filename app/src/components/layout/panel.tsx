import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "@/components/display/text";
import { GUTTER, PANEL_INSET, RADIUS } from "@/constants/layout";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/display/use-colors";
import { Row } from "./row";

interface Props {
  title?: string;
  /** Sits at the other end of the title's line. */
  aside?: ReactNode;
  /** A picture that runs to the panel's edges, above the rest. */
  cover?: ReactNode;
  ground?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ title, aside, cover, ground = "panel", style, children }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors[ground] }, style]}>
      {cover}
      <View style={styles.body}>
        {title ? (
          <Row spread>
            <Text role="heading" variant="strong">
              {title}
            </Text>
            {aside}
          </Row>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS, overflow: "hidden" },
  body: { padding: PANEL_INSET, gap: GUTTER - 2 },
});
