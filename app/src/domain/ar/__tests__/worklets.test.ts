import { isWorkletFunction } from "react-native-worklets";
import { placementStyle } from "@/components/ar/artwork";
import { placeArtwork, pointTo } from "../placement";
import { easeTowards } from "../pose";

/** A phone crashes when its UI thread calls a plain function. Jest and browsers have one thread, and do not. */
function plainFunctionsReachedFrom(start) {
  if (!isWorkletFunction(start)) return [start.name];
  // A worklet that is declared after its caller is captured as undefined.
  return Object.entries(start.__closure ?? {}).flatMap(([name, captured]) => {
    if (captured === undefined) return [name];
    return typeof captured === "function" ? plainFunctionsReachedFrom(captured) : [];
  });
}

test.each(Object.entries({ easeTowards, placeArtwork, pointTo, placementStyle }))(
  "%s and all that it calls can run on the UI thread",
  (_name, worklet) => {
    expect(plainFunctionsReachedFrom(worklet)).toEqual([]);
  },
);
