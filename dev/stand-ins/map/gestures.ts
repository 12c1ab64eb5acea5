import type { Map, MapMouseEvent, MapTouchEvent } from "maplibre-gl";

const LONG_PRESS_MS = 500;

type PressEvent = MapMouseEvent | MapTouchEvent;

/** maplibre-gl knows no long press. This tells one from a short press, with a mouse and by touch. */
export function followPresses(map: Map, on: Record<"press" | "longPress", (event: PressEvent) => void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLong = false;
  const cancel = () => clearTimeout(timer);

  function begin(event: PressEvent) {
    cancel();
    wasLong = false;
    const isSingle = "points" in event ? event.points.length === 1 : event.originalEvent.button === 0;
    if (!isSingle) return;
    timer = setTimeout(() => {
      wasLong = true;
      on.longPress(event);
    }, LONG_PRESS_MS);
  }

  function end({ originalEvent }: PressEvent) {
    cancel();
    // The lifted finger would otherwise click on whatever the long press has opened.
    if (wasLong && originalEvent.cancelable) originalEvent.preventDefault();
  }

  const subscriptions = [
    map.on("mousedown", begin),
    map.on("touchstart", begin),
    map.on("mouseup", end),
    map.on("touchend", end),
    map.on("touchcancel", cancel),
    map.on("movestart", cancel),
    map.on("click", (event) => {
      if (!wasLong) on.press(event);
    }),
  ];
  return () => {
    cancel();
    subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}
