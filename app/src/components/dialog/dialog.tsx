import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/display/text";
import { Button, type ButtonProps } from "@/components/form/button";
import { FormScroll } from "@/components/form/form-scroll";
import { GUTTER, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { Overlay } from "./overlay";

interface Props {
  title: string;
  /** A picture that runs to the dialog's edges, above the title. */
  cover?: ReactNode;
  /** The main one first. */
  actions: ButtonProps[];
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, cover, actions, onClose, children }: Props) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={[styles.middle, { marginTop: top, marginBottom: bottom }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={FadeIn.duration(150)}
        style={[styles.card, { backgroundColor: colors.panel, borderColor: colors.line }]}
      >
        <FormScroll alwaysBounceVertical={false}>
          {cover}
          <View style={styles.body}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </View>
        </FormScroll>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: "center", alignItems: "center", padding: 16 },
  card: { flexShrink: 1, width: "100%", maxWidth: 440, borderWidth: 1, borderRadius: RADIUS, overflow: "hidden" },
  body: { padding: 18, gap: GUTTER },
  actions: { gap: 8, marginTop: 4 },
});
