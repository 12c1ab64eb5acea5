import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { ListRow, type ListRowProps } from "@/components/layout/list-row";
import { Touchable } from "./touchable";

interface Props extends Pick<ListRowProps, "label" | "hint" | "icon"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for a finger and for a screen reader. */
export function ToggleRow({ value, onChange, ...row }: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={row.label}
      accessibilityHint={row.hint}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row}>
        <View aria-hidden style={styles.passive}>
          <Switch value={value} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: "none" } });
