import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { useColors } from "@/hooks/display/use-colors";

/** Unlike the stock bar, it grows with the text size and gives a long label the width that it needs. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.panel, borderColor: colors.line, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const focused = index === state.index;
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor: focused ? colors.primaryTint : colors.panel }]}>
              {tabBarIcon?.({ focused, color: colors.primary, size: 26 })}
            </View>
            <Text
              variant={focused ? "label" : "caption"}
              color={focused ? "primary" : "quiet"}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: 11, paddingVertical: 2, borderRadius: 15 },
  label: { fontSize: 12, lineHeight: 17 },
});
