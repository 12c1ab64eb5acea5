import { ja as audit } from "../../features/audit/locales/ja";
import { ja as content } from "../../features/content/locales/ja";
import { ja as editors } from "../../features/editors/locales/ja";
import { ja as fairPlay } from "../../features/fair-play/locales/ja";
import { ja as imports } from "../../features/imports/locales/ja";
import { ja as overview } from "../../features/overview/locales/ja";
import { ja as participation } from "../../features/participation/locales/ja";
import { ja as posters } from "../../features/posters/locales/ja";
import { ja as signIn } from "../../features/sign-in/locales/ja";
import { ja as shared } from "../../locales/ja";

export const ja = {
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
