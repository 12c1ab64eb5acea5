import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { Button, type ButtonProps } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";

const TONES = {
  info: { ground: "sunken", ink: "text", icon: "information-outline" },
  caution: { ground: "cautionTint", ink: "caution", icon: "alert-outline" },
  error: { ground: "accentTint", ink: "accent", icon: "alert-circle-outline" },
  success: { ground: "successTint", ink: "success", icon: "check-circle" },
} satisfies Record<string, { ground: ColorName; ink: ColorName; icon: IconName }>;

interface Props {
  tone: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function Banner({ tone, icon, title, message, action }: Props) {
  const look = TONES[tone];
  return (
    <Panel ground={look.ground}>
      <Row accessible role={tone === "error" ? "alert" : undefined} aria-live="polite" gap={10} style={styles.row}>
        <Ornament>
          <Icon name={icon ?? look.icon} size={26} color={look.ink} />
        </Ornament>
        <View style={styles.texts}>
          {title ? (
            <Text variant="strong" color={look.ink}>
              {title}
            </Text>
          ) : null}
          <Text color={look.ink}>{message}</Text>
        </View>
      </Row>
      {action && <Button {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" }, texts: { flex: 1 } });
