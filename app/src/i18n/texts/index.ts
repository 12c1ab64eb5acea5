import type { Language } from "@machiayumi/contract";
import { album } from "./album";
import { ar } from "./ar";
import { campaigns } from "./campaigns";
import { common } from "./common";
import { entry } from "./entry";
import { footprints } from "./footprints";
import { map } from "./map";
import { notices } from "./notices";
import { onboarding } from "./onboarding";
import { privacy } from "./privacy";
import { ranking } from "./ranking";
import { scan } from "./scan";
import { settings } from "./settings";
import { spots } from "./spots";
import { steps } from "./steps";

const AREAS = {
  album,
  ar,
  campaigns,
  common,
  entry,
  footprints,
  map,
  notices,
  onboarding,
  privacy,
  ranking,
  scan,
  settings,
  spots,
  steps,
};

export type Texts = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]["ja"] };

export function textsIn(language: Language) {
  return Object.fromEntries(Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]));
}
