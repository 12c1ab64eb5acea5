import type { Campaign } from "@machiayumi/contract";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { Picture } from "@/components/display/picture";
import { useColors } from "@/hooks/display/use-colors";

/** A dotted trail that climbs to a flag, in the app's own colours. */
function TrailDrawing() {
  const { hero, heroBar, heroAccent, onHero, gold } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 210" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={210} fill={hero} />
      <Circle cx={122} cy={58} r={30} fill={gold} />
      <Path d="M0 84Q60 52 130 78T360 56V210H0Z" fill={heroBar} />
      <Path d="M0 140Q100 130 170 80T280 74Q325 100 360 112V210H0Z" fill={hero} opacity={0.65} />
      <Path
        d="M360 132C300 128 190 118 200 98S250 92 228 72"
        fill="none"
        stroke={onHero}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 12"
      />
      <Path d="M227 22L262 33L227 45Z" fill={heroAccent} />
      <Path d="M226 21V61" stroke={onHero} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}

/** The campaign's picture, or a drawing when staff gave it none. */
export function CampaignPicture({ campaign, style }: { campaign: Campaign; style: StyleProp<ViewStyle> }) {
  if (campaign.imageUrl) return <Picture path={campaign.imageUrl} style={style} />;
  return (
    <View aria-hidden style={[style, { overflow: "hidden" }]}>
      <TrailDrawing />
    </View>
  );
}
