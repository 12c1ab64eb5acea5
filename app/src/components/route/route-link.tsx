import { textIn, type Route } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { useLanguage } from "@/hooks/display/use-language";
import { distanceParts, distanceText } from "@/utils/format";

interface Props {
  route: Route;
  /** Above the name, such as a drawing. */
  cover?: ReactNode;
  rowStyle?: StyleProp<ViewStyle>;
}

/** A route's name, length and time, which open its detail. */
export function RouteLink({ route, cover, rowStyle }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = textIn(useLanguage(), route, "name");
  return (
    <Touchable
      aria-label={t("map.routes.spoken", { name, length: distanceText(route.lengthM), minutes: route.estMinutes })}
      onPress={() => navigation.navigate("RouteDetail", { routeId: route.id })}
    >
      {cover}
      <Row style={[styles.row, rowStyle]}>
        <View style={styles.texts}>
          <Text variant="strong">{name}</Text>
          <Row gap={14} style={styles.facts}>
            <Row gap={2}>
              <Icon name="walk" size={20} color="quiet" />
              <Figure {...distanceParts(route.lengthM)} />
            </Row>
            <Row gap={4}>
              <Icon name="clock-outline" size={20} color="quiet" />
              <Figure value={String(route.estMinutes)} unit={t("map.routes.minutes")} />
            </Row>
          </Row>
        </View>
        <Icon name="chevron-right" color="quiet" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  facts: { flexWrap: "wrap" },
});
