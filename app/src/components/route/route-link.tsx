import { textIn, type Route } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable, type TouchableProps } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { useLanguage } from "@/hooks/display/use-language";
import { distanceParts, distanceText } from "@/utils/format";

/** Opens a route's detail. */
export function RouteLink({ route, ...touchable }: TouchableProps & { route: Route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = textIn(useLanguage(), route, "name");
  return (
    <Touchable
      aria-label={t("map.routes.spoken", { name, length: distanceText(route.lengthM), minutes: route.estMinutes })}
      onPress={() => navigation.navigate("RouteDetail", { routeId: route.id })}
      {...touchable}
    />
  );
}

/** A route's name, length and time. It fills the rest of a row. */
export function RouteFacts({ route }: { route: Route }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.texts}>
      <Text variant="strong">{textIn(language, route, "name")}</Text>
      <Row gap={12} style={styles.figures}>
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
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 }, figures: { flexWrap: "wrap" } });
