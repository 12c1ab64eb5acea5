import { cityDateOf, haversineM, textIn, type Checkin, type LatLng, type Spot } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { useContentItem } from "@/hooks/content/use-content";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import { useLargeText } from "@/hooks/display/use-large-text";
import { distanceText } from "@/utils/format";
import { emblemOf } from "./emblems";
import { Stamp, StampSpace } from "./stamp";

const STAMP_SIZE = 92;

interface Props {
  spotId: string;
  place: number;
  stamp: Checkin | undefined;
  me: LatLng | null;
  onPress: (spot: Spot) => void;
}

export function StampSlot({ spotId, place, stamp, me, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { monthDay } = useDateFormats();
  const isLargeText = useLargeText();
  const spot = useContentItem("spots", spotId);
  if (spot === undefined) return null;

  const name = spot ? textIn(language, spot, "name") : t("campaigns.card.withdrawnSpot");
  const distance = spot && me && !stamp ? distanceText(haversineM(me, spot)) : null;
  const state = stamp
    ? t("campaigns.card.stampedOn", { date: monthDay(cityDateOf(Date.parse(stamp.at))) })
    : t("campaigns.card.notStamped");

  return (
    <Touchable
      aria-label={[name, state, distance && t("spots.distanceFromMe", { distance })].filter(Boolean).join(", ")}
      disabled={!spot}
      onPress={spot ? () => onPress(spot) : undefined}
      style={[styles.slot, isLargeText && styles.wide]}
    >
      {stamp ? (
        <Stamp emblem={emblemOf(spot)} place={place} at={stamp.at} size={STAMP_SIZE} />
      ) : (
        <StampSpace emblem={emblemOf(spot)} size={STAMP_SIZE} />
      )}
      <Text variant="caption" centered>
        {name}
      </Text>
      {distance ? (
        <Text variant="figureSmall" color="primary">
          {distance}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flexBasis: "33%", flexGrow: 1, minWidth: 100, alignItems: "center", gap: 3, paddingHorizontal: 3 },
  wide: { flexBasis: "100%" },
});
