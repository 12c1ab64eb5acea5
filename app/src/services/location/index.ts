import type { LatLng } from "@machiayumi/contract";
import type { Unsubscribe } from "@/utils/signal";

export interface Fix extends LatLng {
  /** When the position was measured, which may be long before it is delivered. */
  t: number;
  /** Infinity when the phone gave none. */
  accuracyM: number;
}

export interface LocationService {
  /** About one fix a second while the app is on screen. Needs the location permission. */
  watch: (listener: (fix: Fix) => void) => Unsubscribe;
  /** "approximate" when the walker allowed only a rough position, "off" when the phone's location switch is off. */
  precision: () => Promise<"precise" | "approximate" | "off">;
}
