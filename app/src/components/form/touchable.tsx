import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = "button", style, ...props }: TouchableProps) {
  // iOS has no tab role, and VoiceOver would read a tab as plain text.
  const knownRole = role === "tab" && Platform.OS === "ios" ? "button" : role;
  return (
    <Pressable role={knownRole} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
