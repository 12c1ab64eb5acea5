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
      <Circle cx={92} cy={66} r={34} fill={gold} />
      <Path d="M0 104Q60 70 130 96T360 80V210H0Z" fill={heroBar} />
      <Path d="M0 170Q110 160 180 100T300 84Q335 104 360 128V210H0Z" fill={hero} opacity={0.65} />
      <Path
        d="M110 206C230 190 300 160 240 136S210 100 244 78"
        fill="none"
        stroke={onHero}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 12"
      />
      <Path d="M249 24L286 36L249 49Z" fill={heroAccent} />
      <Path d="M248 23V70" stroke={onHero} strokeWidth={3} strokeLinecap="round" />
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
