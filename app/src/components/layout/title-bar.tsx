import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/display/text";
import { IconButton } from "@/components/form/icon-button";
import type { ColorName } from "@/constants/colors";
import { Row } from "./row";

interface Props {
  title: string;
  color?: ColorName;
  /** Controls at the bar's end. */
  children?: ReactNode;
}

/** The top of a screen that was opened from another, with the way back. */
export function TitleBar({ title, color, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={0} style={[styles.bar, { marginTop: top }]}>
      <IconButton icon="arrow-left" label={t("common.back")} color={color} onPress={() => navigation.goBack()} />
      <Text
        role="heading"
        variant="title"
        color={color}
        maxFontSizeMultiplier={1.5}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { padding: 4 }, title: { flex: 1 } });
