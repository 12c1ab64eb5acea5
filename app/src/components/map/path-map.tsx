import type { StyleProp, ViewStyle } from "react-native";
import { cameraAround } from "@/domain/map/camera";
import type { Stretches } from "@/services/map";
import { CityMap } from "./city-map";

const PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

interface Props {
  stretches: Stretches;
  label: string;
  /** Gives the map its size. */
  style: StyleProp<ViewStyle>;
}

/** One path on the map, all of it in view. Beyond the city's map, it is drawn on plain ground. */
export function PathMap({ stretches, label, style }: Props) {
  return (
    <CityMap
      label={label}
      style={style}
      camera={cameraAround(stretches.flat(), PADDING)}
      lines={[{ id: "path", stretches, look: "featured" }]}
    />
  );
}
