import { textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Ornament } from "@/components/display/ornament";
import { Picture } from "@/components/display/picture";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { RADIUS } from "@/constants/layout";
import { iconOf, type Place } from "@/domain/map/places";
import { useColors } from "@/hooks/display/use-colors";
import { useLanguage } from "@/hooks/display/use-language";
import { distanceParts, distanceText } from "@/utils/format";
import { CategoryLabel } from "./category-label";

interface Props {
  place: Place;
  distanceM?: number;
  onPress: () => void;
}

export function PlaceRow({ place, distanceM, onPress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = textIn(useLanguage(), place, "name");
  const photoUrl = place.category === "mySpot" ? undefined : place.photoUrl;
  const hasDistance = distanceM !== undefined;
  const spoken = [name, t(`spots.categories.${place.category}`), ...(hasDistance ? [distanceText(distanceM)] : [])];

  return (
    <Touchable aria-label={spoken.join(", ")} onPress={() => onPress()} style={styles.row}>
      <Ornament>
        {photoUrl ? (
          <Picture path={photoUrl} style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, { backgroundColor: colors[place.category] }]}>
            <Icon name={iconOf(place)} size={30} color="panel" />
          </View>
        )}
      </Ornament>
      <View style={styles.texts}>
        <Text variant="strong">{name}</Text>
        <Row spread>
          <CategoryLabel category={place.category} />
          {hasDistance && (
            <View style={styles.distance}>
              <Figure variant="figureSmall" {...distanceParts(distanceM)} />
            </View>
          )}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS, alignItems: "center", justifyContent: "center" },
  texts: { flex: 1, gap: 2 },
  distance: { marginLeft: "auto" },
});
