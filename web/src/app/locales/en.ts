import { en as audit } from "../../features/audit/locales/en";
import { en as content } from "../../features/content/locales/en";
import { en as editors } from "../../features/editors/locales/en";
import { en as fairPlay } from "../../features/fair-play/locales/en";
import { en as imports } from "../../features/imports/locales/en";
import { en as overview } from "../../features/overview/locales/en";
import { en as participation } from "../../features/participation/locales/en";
import { en as posters } from "../../features/posters/locales/en";
import { en as signIn } from "../../features/sign-in/locales/en";
import { en as shared } from "../../locales/en";
import type { ja } from "./ja";

export const en: typeof ja = {
  ...shared,
  audit,
  content,
  editors,
  fairPlay,
  imports,
  overview,
  participation,
  posters,
  signIn,
  validation: { ...shared.validation, ...overview.validation },
  problems: {
    ...shared.problems,
    ...content.problems,
    ...editors.problems,
    ...fairPlay.problems,
    ...participation.problems,
    ...signIn.problems,
  },
};
