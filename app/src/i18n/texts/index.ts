import type { Language } from "@machiayumi/contract";
import { album } from "./album";
import { common } from "./common";
import { onboarding } from "./onboarding";
import { privacy } from "./privacy";
import { ranking } from "./ranking";
import { settings } from "./settings";
import { spots } from "./spots";
import { steps } from "./steps";

const AREAS = { album, common, onboarding, privacy, ranking, settings, spots, steps };

export type Texts = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]["ja"] };

export function textsIn(language: Language) {
  return Object.fromEntries(Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]));
}
