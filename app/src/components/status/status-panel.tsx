import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/components/display/icon-disc";
import { Text } from "@/components/display/text";
import { Button, type ButtonProps } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import type { IconName } from "@/constants/icons";

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: ButtonProps;
}

/** Stands in for a screen's content when it is empty, offline, denied or broken. */
export function StatusPanel({ icon, title, message, action }: Props) {
  return (
    <Panel>
      <View style={styles.texts}>
        <IconDisc name={icon} size={84} />
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <Text color="quiet" centered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: "center", gap: 12, paddingVertical: 20, paddingHorizontal: 6 },
});
