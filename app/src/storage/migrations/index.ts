import { walkerAndContent } from "./001-walker-and-content";
import { steps } from "./002-steps";
import { campaigns } from "./003-campaigns";
import { customSpots } from "./004-custom-spots";
import { walks } from "./005-walks";
import { notices } from "./006-notices";

/** SQLite's `user_version` counts how many of these have run. Add to the end, and never change a released one. */
export const MIGRATIONS = [walkerAndContent, steps, campaigns, customSpots, walks, notices];
