import type { LatLng, Route } from "@machiayumi/contract";
import { useState } from "react";
import { useController } from "react-hook-form";
import { rounded, type Polyline } from "@/lib/polyline";

export type RouteDrawing = ReturnType<typeof useRouteDrawing>;

function pointAt(place: LatLng): Polyline[number] {
  const { lat, lng } = rounded(place);
  return [lat, lng];
}

/** The form's line, with a selected point and the steps to undo. */
export function useRouteDrawing() {
  const { value: polyline, onChange } = useController<Route, "polyline">({ name: "polyline" }).field;
  const [earlier, setEarlier] = useState<Polyline[]>([]);
  const [wanted, select] = useState(0);

  const remember = () => setEarlier([...earlier, polyline]);

  function change(next: Polyline) {
    remember();
    onChange(next);
  }

  function insert(index: number, point: Polyline[number]) {
    change(polyline.toSpliced(index, 0, point));
    select(index);
  }

  return {
    polyline,
    selected: Math.min(wanted, polyline.length - 1),
    select,
    canUndo: earlier.length > 0,
    undo: () => {
      onChange(earlier.at(-1));
      setEarlier(earlier.slice(0, -1));
    },
    append: (place: LatLng) => insert(polyline.length, pointAt(place)),
    /** Puts a point halfway to the next one. */
    splitAfter: (index: number) => {
      const [from, to] = polyline.slice(index, index + 2);
      if (from && to) insert(index + 1, pointAt({ lat: (from[0] + to[0]) / 2, lng: (from[1] + to[1]) / 2 }));
    },
    returnToStart: () => change([...polyline, ...polyline.slice(0, 1)]),
    move: (index: number, place: LatLng) => change(polyline.with(index, pointAt(place))),
    /** A whole drag is one step to undo. */
    startDrag: (index: number) => {
      remember();
      select(index);
    },
    drag: (index: number, place: LatLng) => onChange(polyline.with(index, pointAt(place))),
    remove: (index: number) => change(polyline.toSpliced(index, 1)),
    reverse: () => change(polyline.toReversed()),
    clear: () => change([]),
  };
}
