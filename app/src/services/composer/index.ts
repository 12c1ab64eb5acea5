import type { RefObject } from "react";
import type { ViewInstance } from "react-native";
import type { Still } from "../camera";

export interface TemporaryFile {
  uri: string;
  remove: () => void;
}

/** Makes the files of an AR photo. */
export interface Composer {
  /**
   * Takes over the still's file, and gives the picture the way up that the screen showed it. `rollDeg` is how far
   * clockwise the phone was turned from upright.
   */
  alignWithScreen: (still: Still, rollDeg: number) => Promise<TemporaryFile>;
  /** Draws a view that is on screen into a JPEG. */
  capture: (view: RefObject<ViewInstance | null>) => Promise<TemporaryFile>;
}
