import { en as audit } from "../../features/audit/locales/en";
import { en as content } from "../../features/content/locales/en";
import { en as editors } from "../../features/editors/locales/en";
import { en as imports } from "../../features/imports/locales/en";
import { en as signIn } from "../../features/sign-in/locales/en";
import { en as shared } from "../../locales/en";
import type { ja } from "./ja";

export const en: typeof ja = {
  ...shared,
  audit,
  content,
  editors,
  imports,
  signIn,
  problems: { ...shared.problems, ...content.problems, ...editors.problems, ...signIn.problems },
};
