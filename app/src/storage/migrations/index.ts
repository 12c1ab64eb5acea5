import { walkerAndContent } from "./001-walker-and-content";
import { steps } from "./002-steps";

/** SQLite's `user_version` counts how many of these have run. Add to the end, and never change a released one. */
export const MIGRATIONS = [walkerAndContent, steps];
