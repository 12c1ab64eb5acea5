import { Fragment } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import type { IconName } from "@/constants/icons";
import { useColors } from "@/hooks/display/use-colors";
import { useFloatingStyle } from "@/hooks/map/use-floating-style";

interface Tool {
  icon: IconName;
  label: string;
  busy?: boolean;
  onPress: () => void;
}

/** A column of buttons over the map. With `iconsOnly`, the labels are only spoken. */
export function ToolGroup({ tools, iconsOnly }: { tools: Tool[]; iconsOnly?: boolean }) {
  const colors = useColors();
  return (
    <View style={useFloatingStyle()}>
      {tools.map(({ icon, label, busy, onPress }, index) => (
        <Fragment key={icon}>
          {index > 0 && <Divider />}
          <Touchable
            aria-label={label}
            aria-busy={busy}
            disabled={busy}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onPress()}
            style={styles.tool}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
            ) : (
              <Icon name={icon} color="primary" />
            )}
            {!iconsOnly && (
              <Text variant="label" maxFontSizeMultiplier={1.25} style={styles.label}>
                {label}
              </Text>
            )}
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { alignItems: "center", justifyContent: "center", padding: 5 },
  spinner: { height: 24 },
  label: { fontSize: 12, lineHeight: 17 },
});
