import type { RefObject } from "react";
import type { ViewInstance } from "react-native";
import type { Still } from "../camera";

export interface TemporaryFile {
  uri: string;
  remove: () => void;
}

/** Makes the files of an AR photo. `rollDeg` is how far clockwise from upright the phone was held at the shutter. */
export interface Composer {
  /** Takes over the still's file, and gives the picture the way up that the screen showed it. */
  alignWithScreen: (still: Still, rollDeg: number) => Promise<TemporaryFile>;
  /** Draws a view that is on screen into a JPEG, with the sky at the top. */
  capture: (view: RefObject<ViewInstance | null>, rollDeg: number) => Promise<TemporaryFile>;
}
