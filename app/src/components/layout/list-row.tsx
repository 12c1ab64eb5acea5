import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { GUTTER, TOUCH_TARGET } from "@/constants/layout";
import { Row } from "./row";

export interface ListRowProps {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  /** A picture or drawing in the icon's place. */
  leading?: ReactNode;
  color?: ColorName;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
  /** A control at the row's end. */
  children?: ReactNode;
}

export function ListRow({ label, hint, value, icon, leading, color, onPress, children }: ListRowProps) {
  const spoken = [label, value, hint].filter(Boolean).join(", ");
  const content = (
    <Row gap={GUTTER} style={styles.row}>
      <Ornament>{icon ? <Icon name={icon} color={color ?? "primary"} /> : leading}</Ornament>
      <View style={styles.texts}>
        <Row spread>
          <Text color={color}>{label}</Text>
          {value ? <Text color="quiet">{value}</Text> : null}
        </Row>
        {hint ? (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      {onPress ? <Icon name="chevron-right" color="quiet" /> : children}
    </Row>
  );

  if (children) return content;
  return onPress ? (
    <Touchable aria-label={spoken} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={spoken}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET }, texts: { flex: 1 } });
