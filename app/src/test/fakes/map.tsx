import type { LatLng } from "@machiayumi/contract";
import { useEffect, useId } from "react";
import type { MapViewProps } from "@/services/map";

/** Draws nothing, and records what it is given. With several maps mounted, the controls reach the newest. */
export function createFakeMap() {
  const mounted = new Map<string, MapViewProps>();
  const shown = () => [...mounted.values()].at(-1);

  function View(props: MapViewProps) {
    const id = useId();
    useEffect(() => void mounted.set(id, props), [id, props]);
    useEffect(() => () => void mounted.delete(id), [id]);
    return null;
  }

  return {
    View,
    shown,
    markers: () => shown()?.markers ?? [],
    lines: () => shown()?.lines ?? [],
    tap: (place: LatLng) => shown()?.onPressPlace?.(place),
    longPress: (place: LatLng) => shown()?.onLongPress?.(place),
  };
}
